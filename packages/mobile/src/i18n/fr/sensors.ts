import type { French } from '../languages';

export const sensors: French['sensors'] = {
  title: 'Capteurs',
  kinds: { radar: 'Radar arrière', power: 'Capteur de puissance' },
  radar: {
    clear: 'Radar\u00a0: voie libre',
    lost: 'Radar perdu',
    lostWarning: 'Aucun véhicule ne vous sera signalé avant son retour.',
    vehicles_one: 'Véhicule à {{distance}}',
    vehicles_many: '{{count}} de véhicules, le 1er à {{distance}}',
    vehicles_other: '{{count}} véhicules, le 1er à {{distance}}',
  },
  watts: '{{watts}}\u00a0W',
  noPower: 'Aucune mesure de puissance',
  cadence: '{{rpm}}\u00a0tr/min',
  battery: 'Batterie {{percent}}\u00a0%',
  batteryLow: 'Batterie faible\u00a0: {{percent}}\u00a0%',
  connected: 'Connecté',
  notConnected: 'Non connecté',
  onThisPhone: 'Sur ce téléphone',
  pairedHint:
    'Ils se connectent d’eux-mêmes au départ d’une sortie. Le téléphone bipe pour chaque véhicule qui arrive derrière vous, et émet un son descendant si le radar est perdu.',
  elsewhere: 'Sur votre compte',
  pairAgain:
    'Dernière utilisation le {{date}}. Associez-le pour l’utiliser avec ce téléphone.',
  empty: {
    title: 'Aucun capteur',
    message:
      'Associez un radar Garmin Varia ou un capteur de puissance Bluetooth pour voir le trafic et vos watts en roulant.',
  },
  add: 'Associer un capteur',
  forget: {
    label: 'Oublier {{name}}',
    title: 'Oublier {{name}}\u00a0?',
    message: 'Vous pourrez l’associer de nouveau à tout moment.',
    confirm: 'Oublier',
  },
  scan: {
    hint: 'Allumez le radar, ou tournez les manivelles pour réveiller le capteur de puissance.',
    off: 'Le Bluetooth est désactivé. Activez-le pour trouver des capteurs.',
    refused: 'Softpedal n’a pas accès au Bluetooth.',
    unnamed: 'Capteur sans nom',
    pairing: 'Association…',
    unreachable:
      'Il n’a pas répondu. Rapprochez-le et fermez les autres applications qui l’utilisent.',
    unsupported: 'Ce n’est ni un radar arrière ni un capteur de puissance.',
  },
};
