import type { Spanish } from '../languages';

export const signIn: Spanish['signIn'] = {
  appName: 'Softpedal',
  tagline: 'Planea la salida, encuentra el café y que nadie se quede atrás.',
  email: 'Correo electrónico',
  emailHint: 'Te enviamos un código. No hay contraseña.',
  sendCode: 'Enviar código',
  privacy: 'Política de privacidad',
  terms:
    'Al iniciar sesión aceptas no publicar nada ofensivo ni ilegal. Ese contenido se elimina.',
  expired: 'Tu sesión ha caducado. Vuelve a iniciarla y no perderás nada.',
  otherAccount: {
    title: '¿Iniciar sesión con otra cuenta?',
    message:
      'Este móvil aún tiene envíos pendientes de {{email}}. Se perderán si entra otra cuenta.',
    confirm: 'Continuar',
  },
  codeTitle: 'Revisa tu correo',
  codeSentTo:
    'Hemos enviado un código de seis dígitos a {{email}}. Vale durante diez minutos.',
  code: 'Código',
  invitation: 'Invitación',
  invitationHint: 'El código o enlace de un grupo, o el enlace de una salida.',
  signedInAs: 'Sesión iniciada como {{email}}',
  notMe: 'Usar otra cuenta',
  signIn: 'Iniciar sesión',
  sendAgain: 'Enviar otro código',
  sentAgain: 'Hay un código nuevo en camino.',
  profileTitle: 'Crea tu perfil',
  profileIntro: 'Así te conocerán los demás ciclistas.',
  displayName: 'Nombre visible',
  addPhoto: 'Añadir una foto',
  changePhoto: 'Cambiar foto',
  units: 'Unidades',
  km: 'Kilómetros',
  mi: 'Millas',
  continue: 'Continuar',
};
