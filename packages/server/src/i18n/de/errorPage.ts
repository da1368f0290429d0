import type { German } from '../languages';

export const errorPage: German['errorPage'] = {
  unknownTitle: 'Dieser Link funktioniert nicht',
  unknown:
    'Vielleicht ist er unvollständig oder wurde zurückgezogen. Prüfe, ob du den ganzen Link geöffnet hast, oder bitte um einen neuen.',
  unavailableTitle: 'Diese Seite ist gerade nicht erreichbar',
  unavailable: 'Der Server hat ein Problem. Versuch es gleich noch einmal.',
};
