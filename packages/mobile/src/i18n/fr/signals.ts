import type { French } from '../languages';

export const signals: French['signals'] = {
  button: 'Signaler',
  title: 'Prévenir le groupe',
  sent: 'Toute la sortie peut le voir.',
  unsent: 'Pas encore envoyé. Nouvel essai en cours.',
  refused: 'Non envoyé. Personne sur la sortie ne le voit.',
  takingBack: 'Pas encore retiré. Nouvel essai en cours.',
  clear: 'Retirer',
  with: 'avec {{names}}',
  withMany: 'avec {{number}} autres',
  lateHint: 'Prévenez les responsables',
  othersLate: 'En retard\u00a0: {{names}}',
};
