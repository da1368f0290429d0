import type { French } from '../languages';

export const ridePage: French['ridePage'] = {
  route: '{{distance}} · {{climb}} de dénivelé',
  paceGroups: '{{groups}} groupes d’allure',
  meetAt: 'Lieu de rendez-vous',
  places_one: 'Encore {{count, number}} place',
  places_many: 'Encore {{count, number}} de places',
  places_other: 'Encore {{count, number}} places',
  full: 'Complet, avec liste d’attente',
  cancelled: 'Annulée',
  cancelledTitle: 'Annulée\u00a0: {{title}}',
  isCancelled: 'Cette sortie est annulée.',
  changed: 'Le programme a changé\u00a0: {{reason}}',
  isOver: 'Cette sortie est terminée.',
  answer: 'Répondre dans Softpedal',
  noApp:
    'Installez Softpedal sur votre téléphone, puis rouvrez ce lien. Une adresse e-mail suffit.',
};
