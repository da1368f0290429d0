import type { Spanish } from '../languages';

export const invitePage: Spanish['invitePage'] = {
  title: 'Únete a {{name}}',
  members_one: '{{count, number}} ciclista',
  members_many: '{{count, number}} de ciclistas',
  members_other: '{{count, number}} ciclistas',
  open: 'Abrir en Softpedal',
  noAppTitle: '¿Aún no tienes la app?',
  noApp:
    'Instala Softpedal en tu móvil e inicia sesión. Luego vuelve a abrir este enlace, o escribe este código en Grupos:',
  expires: 'Esta invitación vale hasta el {{date, datetime}}.',
  expiredTitle: 'Esta invitación ha caducado',
  expired:
    'Una invitación dura 14 días. Pide un enlace nuevo a un admin del grupo.',
  unknownTitle: 'Esta invitación no funciona',
  unknown:
    'Puede que el enlace esté incompleto o que un admin lo haya cambiado. Pide otro a quien te invitó.',
};
