import type { Spanish } from '../languages';

export const links: Spanish['links'] = {
  copy: 'Copiar enlace',
  copied: 'Enlace copiado',
  withdraw: 'Retirar enlace',
  withdrawTitle: '¿Retirar este enlace?',
  isWithdrawn: 'El enlace ya no funciona.',
  ride: {
    title: 'Enlace de la salida',
    intro:
      'Quien tenga el enlace ve la hora, el punto de encuentro, las notas y la silueta de la ruta, pero a ningún ciclista. Tras iniciar sesión puede responder a esta salida, y a ninguna otra.',
    send: 'Compartir enlace',
    message: '{{title}}, {{when}}: {{url}}',
    withdrawn:
      'Dejará de funcionar para todos. Quienes entraron con él siguen en la salida.',
  },
  followMe: {
    offer: 'Dejar que alguien me siga',
    detail: 'Un enlace en directo hasta que termines',
    title: 'Enlace de seguimiento',
    intro:
      'Quien tenga el enlace ve tu nombre, dónde estás fuera de tus zonas protegidas y, con una ruta, cuándo deberías volver. No necesita cuenta. Termina cuando acabas la salida.',
    send: 'Compartir enlace',
    message: 'He salido en bici. Puedes seguirme aquí: {{url}}',
    withdrawn: 'Nadie podrá seguirte ya con él.',
  },
  calendar: {
    title: 'Calendario',
    detail: 'Las salidas a las que vas, siempre al día',
    intro:
      'Tu calendario recoge cambios y cancelaciones, aunque puede tardar horas. No compartas el enlace: muestra cuándo y dónde sales.',
    send: 'Añadir al calendario',
    noApp:
      'Ninguna app ha abierto el enlace. Cópialo y añádelo por URL en la web de tu calendario.',
    withdrawn: 'Los calendarios que lo usan dejarán de actualizarse.',
  },
  guest: {
    title: 'Invitación a una salida',
    note: 'Quienes van a la salida verán tu nombre y tu foto.',
    open: 'Ver la salida y responder',
    deadTitle: 'Este enlace no funciona',
    dead: 'Puede que esté incompleto o que lo hayan retirado. Pide otro a quien te lo envió.',
  },
};
