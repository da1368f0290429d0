import type { Dutch } from '../languages';

export const invitePage: Dutch['invitePage'] = {
  title: 'Word lid van {{name}}',
  members_one: '{{count, number}} fietser',
  members_other: '{{count, number}} fietsers',
  open: 'Openen in Softpedal',
  noAppTitle: 'Nog geen app?',
  noApp:
    'Installeer Softpedal op je telefoon en log in. Open daarna deze link opnieuw, of vul deze code in bij ‘Groepen’:',
  expires: 'Deze uitnodiging werkt tot {{date, datetime}}.',
  expiredTitle: 'Deze uitnodiging is verlopen',
  expired:
    'Een uitnodiging is 14 dagen geldig. Vraag een beheerder van de groep om een nieuwe link.',
  unknownTitle: 'Deze uitnodiging werkt niet',
  unknown:
    'Misschien is de link onvolledig, of heeft een beheerder hem vervangen. Vraag een nieuwe aan wie je heeft uitgenodigd.',
};
