import type { Spanish } from '../languages';

export const accountPage: Spanish['accountPage'] = {
  title: 'Eliminar tu cuenta de Softpedal',
  inApp:
    'En la app, abre Ajustes desde Inicio y elige «Eliminar mi cuenta». Es inmediato y no se puede deshacer. Para quedarte con una copia, elige antes «Exportar mis datos».',
  removedTitle: 'Qué se elimina',
  removed:
    'Tu perfil, dirección de correo, llaves de acceso, ajustes, tracks, salidas en solitario, rutas no públicas, zonas protegidas, contactos de emergencia, mensajes, publicaciones, fotos y notas de voz.',
  keptTitle: 'Qué se conserva',
  kept: 'Las rutas que publicaste, y las salidas a las que se apuntaron otros junto con sus rutas, se conservan para ellos sin tu nombre. También tus notas sobre paradas. Una salida que anunciaste y a la que nadie se apuntó se cancela, y se borra a los 90 días. La suscripción a Plus sigue hasta que la canceles en tu tienda de apps.',
  noAppTitle: '¿Ya no tienes la app?',
  email: 'El correo con el que inicias sesión',
  sendCode: 'Enviarme un código',
  code: 'El código de seis dígitos que enviamos a {{email}}',
  confirm: 'Eliminar mi cuenta para siempre',
  sosTitle: 'Tu SOS sigue activo',
  sos: 'Aún no se ha eliminado nada. Si eliminas tu cuenta, tu SOS termina sin avisar a nadie de que estás bien, y los enlaces de tus contactos dejan de funcionar. Para mantenerlo activo, cierra esta página.',
  deleted: 'Ya no hay ninguna cuenta para {{email}}.',
  problem: {
    email: 'Eso no es una dirección de correo.',
    code: 'Ese código es incorrecto o ha caducado.',
    tooManyTries: 'Demasiados intentos. Vuelve a probar más tarde.',
    mail: 'No se ha podido enviar el correo. Inténtalo en un momento.',
  },
  help: 'Si necesitas ayuda, escribe a',
};
