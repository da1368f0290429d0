import type { German } from '../languages';

export const followPage: German['followPage'] = {
  title: {
    waiting: '{{name}} ist noch nicht losgefahren',
    out: '{{name}} ist unterwegs',
    paused: '{{name}} macht Pause',
    finished: '{{name}} hat die Fahrt beendet',
    goneSilent: 'Nichts Neues von {{name}}',
  },
  backAt: 'Zurück gegen {{time}} Uhr',
  toGo: 'Noch {{distance}} bis zum Ende der Route',
  nearlyBack: 'Am Ende der Route oder kurz davor',
  noPosition: {
    waiting: 'Nach dem Start erscheint hier die Position.',
    out: 'Gerade wird keine Position geteilt. Diese Seite aktualisiert sich von selbst.',
    finished: 'Dieser Link zeigt keine Position mehr.',
    goneSilent:
      'Das Handy hat zwölf Stunden nichts gesendet, deshalb wurde die Aufzeichnung beendet. Vielleicht ist der Akku leer.',
  },
};
