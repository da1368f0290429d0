import type { Spanish } from '../languages';

export const mail: Spanish['mail'] = {
  codeSubject: '{{code}} es tu código de Softpedal',
  codeBody:
    'Escribe este código en Softpedal para iniciar sesión:\n\n{{code}}\n\nSirve una sola vez, durante diez minutos. Si no lo has pedido, puedes ignorar este mensaje.',
};
