import type { Spanish } from '../languages';

export const signals: Spanish['signals'] = {
  button: 'Avisar',
  title: 'Avisar al grupo',
  sent: 'Lo pueden ver todos en la salida.',
  unsent: 'Aún sin enviar. Se sigue intentando.',
  refused: 'No se ha enviado. Nadie de la salida lo ve.',
  takingBack: 'Aún sin retirar. Se sigue intentando.',
  clear: 'Retirar',
  with: 'con {{names}}',
  withMany: 'con {{number}} más',
  lateHint: 'Avisa a quienes guían',
  othersLate: 'Con retraso: {{names}}',
};
