import type { Dutch } from '../languages';

export const files: Dutch['files'] = {
  import: 'Bestand importeren',
  reading: 'Het bestand wordt gelezen…',
  pickAnother: 'Ander bestand kiezen',
  ridden: 'Gereden: {{date}}, {{time}}',
  rideHint:
    'Als rit telt hij één keer, in de week waarin je hem reed, ook als je telefoon hem opnam. Stukken met auto of trein tellen niet mee.',
  planFull:
    'Je abonnement heeft geen ruimte voor nog een rit. Een nieuwe blijft ‘Niet opgeslagen’ en telt niet mee voor je doelen.',
  addAsRide: 'Toevoegen als rit',
  added: 'Rit toegevoegd',
  duplicate: 'Deze rit had je al. Hij telt één keer.',
  useAsRoute: 'Gebruiken als route',
  parts: {
    message: 'Dit bestand bevat meerdere losse routes.',
    unnamed: 'Route {{number}}',
    all: 'Samenvoegen tot één route',
  },
  send: {
    title: 'Naar fietscomputer sturen',
    detail: 'Garmin, Wahoo, Karoo en andere',
    hint: 'Kies daarna de app van je fietscomputer. Die zet de route over bij de volgende synchronisatie.',
    fit: {
      title: 'FIT-koers',
      detail: 'Met afslagen en stops. Het best voor de meeste toestellen',
    },
    tcx: {
      title: 'TCX-koers',
      detail: 'Met afslagen en stops, voor oudere toestellen',
    },
    gpx: { title: 'GPX-track', detail: 'Alleen lijn en stops, voor elke app' },
  },
};
