import type { Spanish } from '../languages';

export const account: Spanish['account'] = {
  settings: {
    title: 'Ajustes',
    display: 'Pantalla',
    safety: 'Seguridad y privacidad',
    phone: 'Este móvil',
    account: 'Cuenta',
    help: 'Ayuda',
    zones: 'Zonas protegidas',
    zoneCount_zero: 'Oculta tu posición cerca de casa o del trabajo',
    zoneCount_one: '{{count}} zona',
    zoneCount_many: '{{count}} de zonas',
    zoneCount_other: '{{count}} zonas',
    contacts: 'Contactos de emergencia',
    contactCount_zero: 'Quién recibe tu SOS',
    contactCount_one: '{{count}} contacto',
    contactCount_many: '{{count}} de contactos',
    contactCount_other: '{{count}} contactos',
    sensorCount_zero: 'Radar trasero y potenciómetro',
    sensorCount_one: '{{count}} sensor vinculado',
    sensorCount_many: '{{count}} de sensores vinculados',
    sensorCount_other: '{{count}} sensores vinculados',
    uploads: 'Envíos',
    uploadsWhileRiding: 'El resto de tu salida se envía cuando termines',
    uploadCount_zero: 'Todo está enviado',
    uploadCount_one: '{{count}} sin enviar',
    uploadCount_many: '{{count}} sin enviar',
    uploadCount_other: '{{count}} sin enviar',
  },
  profile: {
    title: 'Editar perfil',
    removePhoto: 'Quitar foto',
    signedInAs:
      'Inicias sesión con {{email}}. Los demás ciclistas nunca ven esta dirección.',
  },
  language: 'Idioma',
  style: {
    title: 'Apariencia',
    system: 'Igual que el móvil',
    light: 'Clara',
    dark: 'Oscura',
  },
  sharing: {
    title: 'Compartir en directo',
    intro:
      'Salvo que envíes un SOS o un enlace de seguimiento, solo te ven los ciclistas de la misma salida. En una zona protegida no te ve nadie.',
    everyone: {
      name: 'Todos los de la salida',
      meaning:
        'Ven tu posición y tu velocidad. Tus seguidores ven lo que les hayas permitido.',
    },
    group: {
      name: 'Mis grupos',
      meaning:
        'Quienes comparten grupo contigo ven tu posición y tu velocidad. Tus seguidores ven lo que les hayas permitido.',
    },
    followers: {
      name: 'Solo seguidores',
      meaning:
        'Cada uno ve lo que le hayas permitido. Los demás ven «No comparte».',
    },
    none: {
      name: 'Nadie',
      meaning: 'Todos ven «No comparte», salvo que envíes un SOS.',
    },
  },
  alerts: {
    title: 'Notificaciones',
    off: 'Desactivadas en este móvil',
    offNotice:
      'Las notificaciones están desactivadas en este móvil, así que no verás ninguna, ni siquiera un SOS.',
    turnOn: 'Activar',
    sosAlways:
      'Las alertas SOS no se pueden desactivar. Para silenciar un chat, hazlo desde ese chat.',
    rideReminders: {
      name: 'Recordatorios',
      meaning: 'Antes de una salida a la que vas',
    },
    rideChanges: {
      name: 'Cambios en salidas',
      meaning: 'Otra hora, lugar o ruta, o una cancelación',
    },
    rideMail: {
      name: 'Correo de respaldo',
      meaning:
        'Si la app no recibe una cancelación, un cambio o una plaza libre',
    },
    invitations: {
      name: 'Invitaciones',
      meaning: 'Cuando te invitan a una salida',
    },
    followRequests: {
      name: 'Solicitudes para seguirte',
      meaning: 'Cuando alguien pide seguirte',
    },
    messages: {
      name: 'Mensajes',
      meaning: 'Chats privados, de grupo y de salida',
    },
    crewStarting: {
      name: 'La grupeta arranca',
      meaning: 'Cuando tu grupeta empieza a rodar',
    },
    offTheBack: {
      name: 'Ciclista descolgado',
      meaning: 'Cuando alguien se queda muy por detrás del grupo',
    },
  },
  passkeys: {
    title: 'Llaves de acceso',
    intro:
      'Inicia sesión con tu cara, tu huella o el bloqueo de pantalla, sin esperar ningún código.',
    empty: 'Aún no hay llaves de acceso',
    unnamed: 'Llave de acceso',
    addedOn: 'Añadida el {{date}}',
    usedOn: 'Último uso: {{date}}',
    add: 'Añadir llave de acceso',
    added: 'Llave de acceso añadida',
    unsupported: 'Este móvil no puede crear llaves de acceso.',
    notMade:
      'El móvil no ha creado ninguna llave de acceso. Puede que ya tenga una para esta cuenta.',
    notFound:
      'Este móvil no tiene llave de acceso para Softpedal. Inicia sesión por correo.',
    signIn: 'Usar llave de acceso',
    remove: {
      label: 'Quitar {{name}}',
      title: '¿Quitar esta llave de acceso?',
      message:
        'Ya no servirá para iniciar sesión. Un código por correo funciona siempre.',
    },
  },
  tiers: { free: 'Gratis', plus: 'Plus' },
  allowances: {
    rides: 'Salidas',
    routes: 'Rutas guardadas',
    storageBytes: 'Fotos y notas de voz',
    unlimited: 'Sin límite',
    usedOf: '{{used}} de {{limit}}',
  },
  subscription: {
    title: 'Suscripción',
    yourPlan: 'Tu plan',
    usage: 'Uso',
    getPlus: 'Pasar a Plus',
    manage:
      'Para cambiarla o cancelarla, abre las suscripciones de tu tienda de apps.',
    standing: {
      free: 'El seguimiento en directo, el SOS y el chat son gratis.',
      lapsed: 'Plus ha terminado. Todo lo que guardaste sigue aquí.',
      renews: 'Se renueva el {{date}}.',
      ends: 'Dura hasta el {{date}}.',
      pastDue:
        'El último pago ha fallado. Actualízalo en tu tienda de apps para conservar Plus.',
    },
  },
  storage: {
    title: 'Liberar espacio',
    detail: 'Revisa y elimina tus fotos y notas de voz',
    empty: 'No hay fotos ni notas de voz',
    emptyMessage: 'Aquí aparece lo que envías en salidas, grupos y chats.',
    photo: 'Foto',
    voice: 'Nota de voz',
    delete: {
      photo: 'Eliminar la foto del {{date}}',
      voice: 'Eliminar la nota de voz del {{date}}',
      title: '¿Eliminar para siempre?',
      message:
        'También desaparece de las salidas, publicaciones y chats donde aparece.',
    },
  },
  paywall: {
    title: 'Softpedal Plus',
    intro: 'Espacio para cada salida, ruta y foto.',
    met: {
      rides: 'Has usado las {{limit}} salidas del plan Gratis.',
      routes: 'Has guardado las {{limit}} rutas del plan Gratis.',
      storageBytes:
        'Tu espacio de {{limit}} para fotos y notas de voz está lleno.',
    },
    prioritySupport: 'Soporte prioritario',
    earlyAccess: 'Acceso anticipado a novedades',
    included: 'Incluido',
    notIncluded: 'No incluido',
    comparison: '{{feature}}. Gratis: {{free}}. Plus: {{plus}}.',
    period: { month: 'Mensual', year: 'Anual' },
    price: { month: '{{price}} al mes', year: '{{price}} al año' },
    subscribe: 'Suscribirme',
    restore: 'Restaurar compra',
    terms:
      'Se renueva hasta que lo canceles en tu tienda de apps. Si Plus termina, no se elimina nada de lo que guardaste.',
    unavailable: 'Las compras no están disponibles en esta versión de la app.',
    alreadyPlus: 'Tienes Plus.',
  },
  purchase: {
    active: 'Te damos la bienvenida a Plus',
    cancelled: 'Se ha cancelado la compra. Tu plan no cambia.',
    refused: 'La tienda ha rechazado el pago. Tu plan no cambia.',
    unreachable: 'No hay conexión con la tienda. Tu plan no cambia.',
    none: 'La tienda no tiene ninguna compra que restaurar.',
    taken: 'Esta compra pertenece a otra cuenta de Softpedal.',
    unconfirmed: 'La tienda no ha confirmado esta compra.',
    waiting:
      'Tu compra está a salvo. Plus empieza en cuanto Softpedal pueda confirmarla, y no tienes que volver a pagar.',
  },
  support: {
    title: 'Soporte',
    intro:
      'Cuéntanos qué ha fallado o qué echas en falta. Te responderemos a {{email}}.',
    priority: 'Prioritario',
    priorityNotice: 'Con Plus, tu mensaje se marca como prioritario.',
    attachLog: 'Adjuntar el registro de errores',
    logHint:
      'Lo que ha fallado últimamente en este móvil. No contiene ubicaciones ni mensajes.',
    subject: 'Asunto (opcional)',
    message: 'Mensaje',
    send: 'Enviar',
    sent: 'Tu mensaje se ha enviado.',
  },
  export: {
    title: 'Exportar mis datos',
    detail: 'Tus tracks, rutas, mensajes y fotos en un archivo zip',
    working: 'Preparando tu copia…',
  },
  about: {
    title: 'Acerca de',
    rules: 'Normas de la comunidad',
    respect: {
      name: 'Sé buena compañía',
      meaning: 'No publiques nada ofensivo, de odio, sexual o ilegal, ni spam.',
    },
    privacy: {
      name: 'No reveles dónde están los demás',
      meaning: 'No cuentes dónde está o dónde vive alguien sin su permiso.',
    },
    reporting: {
      name: 'Denuncia y bloquea',
      meaning:
        'Puedes denunciar cualquier mensaje, publicación, salida, ruta, grupo o ciclista, y bloquear a cualquiera. Lo que incumple estas normas se elimina.',
    },
    road: {
      name: 'La carretera es lo primero',
      meaning:
        'Una ruta o un radar pueden fallar, y un SOS no llama a emergencias.',
    },
    credits: 'Datos del mapa',
    licence: 'Con licencia Open Database',
  },
  signOut: {
    label: 'Cerrar sesión',
    plain: {
      title: '¿Cerrar sesión?',
      message: 'Tu cuenta sigue igual. En este móvil no queda nada de ella.',
      confirm: 'Cerrar sesión',
    },
    sos: {
      title: 'Tu SOS sigue activo',
      message:
        'Cerrar sesión no lo termina, y quienes recibieron la alerta dejarán de ver dónde estás.',
      confirm: 'Cerrar sesión de todos modos',
    },
    unsentSos: {
      title: 'Tu SOS aún no ha salido',
      message:
        'Si cierras sesión ahora, este móvil dejará de intentar enviarlo.',
      confirm: 'Cerrar sesión de todos modos',
    },
    unsentOk: {
      title: 'Tu «Estoy bien» aún no ha salido',
      message:
        'Si cierras sesión ahora, tu SOS sigue activo para quienes recibieron la alerta.',
      confirm: 'Cerrar sesión de todos modos',
    },
    riding: {
      title: 'Estás grabando una salida',
      message: 'Al cerrar sesión se termina, y el grupo deja de verte.',
      confirm: 'Terminar y cerrar sesión',
    },
    unsent: {
      title: 'Quedan cosas sin enviar',
      message:
        'Solo están en este móvil y se perderán si cierras sesión ahora. Las verás en Ajustes, en «Envíos».',
      confirm: 'Cerrar sesión y perderlas',
    },
    receipt: {
      title: 'Tu compra aún no está confirmada',
      message:
        'Si cierras sesión ahora, elige «Restaurar compra» cuando vuelvas.',
      confirm: 'Cerrar sesión',
    },
  },
  deletion: {
    title: 'Eliminar mi cuenta',
    warning: 'Es inmediato y no se puede deshacer.',
    removedTitle: 'Qué se elimina',
    removed:
      'Tu perfil, dirección de correo, llaves de acceso, ajustes, tracks, salidas en solitario, rutas no públicas, zonas protegidas, contactos de emergencia, mensajes, publicaciones, fotos y notas de voz.',
    keptTitle: 'Qué se conserva',
    kept: 'Las rutas que publicaste y las salidas a las que se apuntaron otros se conservan para ellos, sin tu nombre. También tus notas sobre paradas.',
    subscription:
      'La suscripción a Plus sigue hasta que la canceles en tu tienda de apps.',
    action: 'Eliminar para siempre',
    question: '¿Eliminar la cuenta de {{email}}?',
    done: 'Tu cuenta se ha eliminado.',
  },
};
