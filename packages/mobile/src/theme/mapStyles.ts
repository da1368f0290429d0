// Google Maps' colours. Its own places are hidden, so that our stops stand out.

interface MapRule {
  featureType: string;
  elementType: string;
  stylers: object[];
}

const paint = (
  featureType: string,
  elementType: string,
  color: string
): MapRule => ({ featureType, elementType, stylers: [{ color }] });

const quiet: MapRule[] = ['poi', 'transit'].map(featureType => ({
  featureType,
  elementType: 'labels',
  stylers: [{ visibility: 'off' }],
}));

export const mapStyles = {
  light: quiet,
  dark: [
    paint('all', 'geometry', '#26292C'),
    paint('all', 'labels.text.fill', '#AEAEB2'),
    paint('all', 'labels.text.stroke', '#1C1C1E'),
    paint('poi.park', 'geometry', '#22332A'),
    paint('road', 'geometry', '#484C50'),
    paint('road.highway', 'geometry', '#5F6266'),
    paint('water', 'geometry', '#15202C'),
    ...quiet,
  ],
};
