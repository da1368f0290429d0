import type { French } from '../languages';

export const common: French['common'] = {
  add: 'Ajouter',
  back: 'Retour',
  backToTop: 'Retour en haut',
  cancel: 'Annuler',
  close: 'Fermer',
  delete: 'Supprimer',
  done: 'Terminé',
  loading: 'Chargement',
  map: 'Carte',
  mapCredit: 'Parcours et lieux © contributeurs OpenStreetMap',
  more: 'Plus d’options',
  myLocation: 'Ma position',
  noLocation: 'Votre position est inconnue.',
  offline: 'Vous êtes hors ligne',
  savingLocally: 'Hors ligne – sauvegarde locale',
  openSettings: 'Ouvrir Réglages',
  remove: 'Retirer',
  retry: 'Réessayer',
  save: 'Enregistrer',
  discard: {
    title: 'Abandonner vos modifications\u00a0?',
    message: 'Elles n’ont pas été enregistrées.',
    confirm: 'Abandonner',
    cancel: 'Continuer à modifier',
  },
  tabs: {
    home: 'Accueil',
    rides: 'Sorties',
    routes: 'Parcours',
    coffee: 'Café',
    groups: 'Groupes',
    chat: 'Chat',
  },
};

export const units: French['units'] = {
  km: 'km',
  mi: 'mi',
  m: 'm',
  ft: 'ft',
  kmPerHour: 'km/h',
  miPerHour: 'mph',
  megabytes: 'Mo',
  gigabytes: 'Go',
  minutes: '{{minutes}}\u00a0min',
  hoursAndMinutes: '{{hours}}\u00a0h\u00a0{{minutes}}',
};

export const validation: French['validation'] = {
  badCharacter: 'Un des caractères ne peut pas être enregistré.',
  bandBackwards: 'La vitesse maximale doit dépasser la vitesse minimale.',
  bandNameTaken: 'Une autre allure porte ce nom.',
  bandsOverlap: 'Cette allure en chevauche une autre.',
  emptyPost: 'Ajoutez une photo ou quelques mots.',
  code: 'Saisissez les six chiffres reçus par e-mail.',
  email: 'Saisissez une adresse e-mail, comme nom@example.org.',
  invalid: 'Vérifiez ce champ et réessayez.',
  inviteCode:
    'Saisissez les dix lettres et chiffres d’une invitation, ou son lien.',
  number: 'Saisissez un nombre, comme 120 ou 62,5.',
  phone: 'Saisissez un numéro de 7 à 15 chiffres.',
  required: 'Remplissez ce champ.',
  tooLarge: 'Ce nombre est trop grand.',
  tooLong: 'C’est trop long.',
  tooSmall: 'Ce nombre est trop petit.',
};
