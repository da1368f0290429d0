/** Cues on a bike computer. TCX has room for ten letters of each. */
export const course = {
  turns: {
    start: 'Start',
    straight: 'Straight',
    slightLeft: 'Bear left',
    left: 'Left',
    sharpLeft: 'Hard left',
    keepLeft: 'Keep left',
    slightRight: 'Bear right',
    right: 'Right',
    sharpRight: 'Hard right',
    keepRight: 'Keep right',
    uTurn: 'U-turn',
    roundabout: 'Roundabout',
    ferry: 'Ferry',
    stop: 'Stop',
    arrive: 'Finish',
  },
  exit: 'Exit {{exit}}',
  gap: 'Gap',
  onto: '{{turn}}: {{road}}',
};
