import type { Dutch } from '../languages';

export const links: Dutch['links'] = {
  copy: 'Link kopiëren',
  copied: 'Link gekopieerd',
  withdraw: 'Link intrekken',
  withdrawTitle: 'Deze link intrekken?',
  isWithdrawn: 'De link werkt niet meer.',
  ride: {
    title: 'Link naar de rit',
    intro:
      'Wie de link heeft, ziet de tijd, het verzamelpunt, de opmerkingen en de vorm van de route, maar geen fietsers. Na het inloggen kun je voor deze rit antwoorden, en voor geen andere.',
    send: 'Link delen',
    message: '{{title}}, {{when}}: {{url}}',
    withdrawn:
      'Hij werkt dan voor niemand meer. Gasten die ermee binnenkwamen, blijven op de rit.',
  },
  followMe: {
    offer: 'Iemand laten meekijken',
    detail: 'Een live link die stopt als je de rit beëindigt',
    title: 'Volglink',
    intro:
      'Wie de link heeft, ziet je naam, waar je bent buiten je privézones en, op een route, wanneer je ongeveer terug bent. Een account is niet nodig. Hij stopt als je de rit beëindigt.',
    send: 'Link delen',
    message: 'Ik ben aan het fietsen. Hier kun je me volgen: {{url}}',
    withdrawn: 'Niemand kan je er dan nog mee volgen.',
  },
  calendar: {
    title: 'Agenda',
    detail: 'Je ritten, altijd bijgewerkt',
    intro:
      'Je agenda volgt verplaatsingen en afgelastingen, soms pas na uren. Hou de link voor jezelf: hij toont wanneer en waar je fietst.',
    send: 'Aan agenda toevoegen',
    noApp:
      'Geen app heeft de link geopend. Kopieer hem en voeg hem via URL toe op de website van je agenda.',
    withdrawn: 'Agenda’s die hem gebruiken, worden niet meer bijgewerkt.',
  },
  guest: {
    title: 'Uitnodiging voor een rit',
    note: 'Wie meefietst, ziet dan je naam en foto.',
    open: 'Rit bekijken en antwoorden',
    deadTitle: 'Deze link werkt niet',
    dead: 'Misschien is hij onvolledig of ingetrokken. Vraag de afzender om een nieuwe.',
  },
};
