import type { Spanish } from '../languages';

export const mail: Spanish['mail'] = {
  codeSubject: '{{code}} es tu código de Softpedal',
  codeFor: {
    signIn: 'Escribe este código en Softpedal para iniciar sesión:',
    deletion:
      'Escribe este código en la página web para eliminar tu cuenta de Softpedal para siempre:',
  },
  codeTerms:
    'Sirve una sola vez, durante diez minutos. Si no lo has pedido, puedes ignorar este mensaje.',
  news: {
    cancelled: 'Cancelada: «{{title}}»',
    changed: 'Cambio: «{{title}}»',
    placeGiven: 'Tienes plaza: «{{title}}»',
    footer:
      'Te llega por correo porque Softpedal no lo ha recibido en tu móvil. Abre la app para ver la salida y responder.\n\nPara no recibir más estos correos:\n{{url}}',
  },
  stopPage: {
    askTitle: '¿Dejar de recibir correos sobre salidas?',
    ask: 'Softpedal te escribe cuando una salida se cancela o cambia, o queda libre una plaza, y tu móvil no ha recibido el aviso. Sin estos correos, quizá no te enteres hasta que abras la app.',
    confirm: 'No recibir más estos correos',
    stoppedTitle: 'Estos correos están desactivados',
    stopped:
      'Para volver a recibirlos, abre Ajustes y luego «Notificaciones» en la app.',
  },
};
