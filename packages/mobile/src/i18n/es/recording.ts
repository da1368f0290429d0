import type { Spanish } from '../languages';

export const recording: Spanish['recording'] = {
  start: 'Empezar',
  startSolo: 'Salir en solitario',
  backToRide: 'Volver a la salida',
  oneAtATime: 'Termina «{{title}}» antes de empezar otra salida.',
  locationRefused:
    'Softpedal necesita tu ubicación exacta para grabar una salida.',
  storageFull:
    'Tu móvil está lleno. Libera espacio para conservar esta salida.',
  soloTitle: {
    morning: 'Salida de mañana',
    afternoon: 'Salida de tarde',
    evening: 'Salida al atardecer',
    night: 'Salida nocturna',
  },
  progress: {
    out: 'Grabando · {{distance}}',
    paused: 'En pausa · {{distance}}',
  },
  audience: {
    everyone: 'Los ciclistas de esta salida verán dónde estás.',
    followers:
      'En esta salida, solo verán dónde estás los seguidores a los que se lo permitas.',
    group:
      'En esta salida, verán dónde estás los miembros de tus grupos y los seguidores a los que se lo permitas.',
    none: 'Nadie verá dónde estás, salvo que envíes un SOS.',
  },
  needs: {
    location: {
      title: 'Ubicación exacta',
      reason:
        'Graba tu track. Solo te ven los ciclistas de la misma salida y quien tenga tu enlace, y nunca en tus zonas protegidas.',
    },
    background: {
      title: 'Ubicación siempre permitida',
      reason:
        'Sigue grabando y compartiendo en segundo plano, con la pantalla apagada. Se detiene cuando terminas.',
    },
    notifications: {
      title: 'Notificaciones',
      reason: 'Te recuerdan pausar o terminar, y te avisan de un SOS.',
    },
  },
  ask: {
    permissions: { title: 'Antes de tu primera salida', proceed: 'Continuar' },
    screenOn: {
      title: 'Mantén la pantalla encendida',
      message:
        'Softpedal no puede usar tu ubicación en segundo plano, así que la salida solo se graba con la app en pantalla. Para llevar el móvil en el maillot, permite la ubicación siempre.',
      remedy: 'Abrir Ajustes',
      proceed: 'Empezar igualmente',
    },
    zone: {
      title: '¿Sales desde casa?',
      message:
        'Cualquiera puede apuntarse a una salida pública y ver desde dónde sales. Una zona protegida te oculta mientras estés cerca de aquí.',
      remedy: 'Añadir una zona aquí',
      proceed: 'Empezar igualmente',
    },
  },
  service: 'Se está grabando tu salida.',
  closed: {
    title: 'Tu salida se ha dado por terminada',
    body: 'Se había quedado en marcha. Lo que has rodado se conserva.',
  },
  reminders: {
    noGps: 'Sin GPS, así que no se graba nada.',
    carried: {
      title: '¿Terminar la salida?',
      body: 'Parece que vas en coche o en tren. Eso no cuenta, y nadie ve dónde estás.',
    },
    pause: {
      title: '¿Pausar la salida?',
      body: 'Llevas 3 minutos sin moverte.',
    },
    finish: {
      title: '¿Terminar la salida?',
      body: 'Llevas 15 minutos sin moverte.',
    },
    resume: {
      title: '¿Reanudar la salida?',
      body: 'Vuelves a moverte, pero la salida sigue en pausa.',
    },
  },
  uploads: {
    title: 'Envíos',
    view: 'Ver',
    recent: 'Envíos recientes',
    waiting_one: 'Hay {{count}} envío pendiente.',
    waiting_many: 'Hay {{count}} de envíos pendientes.',
    waiting_other: 'Hay {{count}} envíos pendientes.',
    failed_one: 'Ha fallado {{count}} envío.',
    failed_many: 'Han fallado {{count}} de envíos.',
    failed_other: 'Han fallado {{count}} envíos.',
    privacyFailed:
      'Se ha rechazado un cambio de privacidad. Tu posición no sale de este móvil hasta que lo reintentes o lo descartes.',
    emptyTitle: 'Todo está enviado',
    emptyMessage: 'Lo que grabas o escribes sin cobertura espera aquí.',
    automatic: 'Lo pendiente se envía solo en cuanto hay cobertura.',
    discard: 'Descartar',
    discardTitle: '¿Descartar este envío?',
    discardMessage: 'No se enviará nunca.',
    seePlans: 'Ver planes',
    states: {
      queued: 'En cola',
      uploading: 'Enviando',
      done: 'Listo',
      failed: 'Error',
    },
    kinds: {
      track: 'Track',
      regroup: 'Punto de reagrupación',
      sos: 'SOS',
      sosCleared: 'Fin del SOS',
      signal: 'Aviso al grupo',
      message: 'Mensaje',
      reaction: 'Reacción',
      album: 'Cambio en un álbum',
      photo: 'Foto',
      voice: 'Nota de voz',
      post: 'Publicación',
      profile: 'Perfil',
      settings: 'Ajustes',
      zone: 'Zona protegida',
      contact: 'Contacto de emergencia',
      sensor: 'Sensor',
    },
  },
  summary: {
    title: 'Resumen de la salida',
    sharedRide: 'Salida compartida',
    name: 'Nombre de la salida',
    distance: 'Distancia',
    climb: 'Desnivel',
    moving: 'Rodando',
    startPin: 'Inicio del track',
    endPin: 'Final del track',
    noTrack: 'Esta salida no tiene ningún track que mostrar.',
    hiddenPart: 'El tramo gris está en una zona protegida. Solo lo ves tú.',
    notSaved: 'Sin guardar',
    pastLimit:
      'Tu plan no tenía sitio para esta salida. Hasta que se guarde, no cuenta para tus objetivos.',
    saved: 'Salida guardada',
    savedLocally: 'Guardada en este móvil, aún sin enviar',
    share: 'Compartir en grupo',
    exportGpx: 'Exportar GPX',
    needsUpload: 'Podrás hacerlo cuando se haya enviado el track.',
    details: 'Detalles de la salida',
    media: 'Fotos y notas de voz',
    noMedia: 'Aún no hay ninguna en esta salida.',
    deleteMedium: {
      photo: '¿Eliminar esta foto?',
      voice: '¿Eliminar esta nota de voz?',
    },
    addPhoto: 'Añadir foto',
    takePhoto: 'Hacer una foto',
    choosePhoto: 'Elegir de la galería',
  },
};
