import type { Spanish } from '../languages';

export const safety: Spanish['safety'] = {
  refused: 'No se ha guardado un cambio: {{reason}}',
  heldUp:
    'Un cambio solo está en este móvil por ahora. Hasta que se envíe, los demás ven lo mismo que antes.',
  dismiss: 'Cerrar',
  profile: {
    title: 'Perfil',
    edit: 'Editar perfil',
    share: 'Compartir perfil',
    invitation: 'Sigue a {{name}} en Softpedal: {{link}}',
    requests: 'Solicitudes para seguirte',
    moreRequests: 'Ver más solicitudes',
    followers: {
      tab: 'Seguidores',
      empty: 'Aún no tienes seguidores',
      hint: 'Comparte tu perfil con la gente con la que ruedas. Tú eliges qué ve cada uno.',
    },
    following: {
      tab: 'Siguiendo',
      empty: 'Aún no sigues a nadie',
      hint: 'Sigue a tus amigos para invitarlos a tus salidas.',
    },
    blocked: {
      tab: 'Bloqueos',
      empty: 'No has bloqueado a nadie',
      hint: 'Puedes bloquear a alguien desde su perfil.',
    },
  },
  find: {
    title: 'Buscar ciclistas',
    search: 'Buscar por nombre',
    start: '¿Con quién ruedas?',
    startHint: 'Escribe un nombre, o pídele el enlace de su perfil.',
    short: 'Sigue escribiendo',
    shortHint:
      'Hacen falta tres letras del nombre para encontrar a quien no es tu amigo ni está en tus grupos.',
    none: 'No se ha encontrado a nadie',
    noneHint: 'Revisa cómo lo has escrito, o pídele el enlace de su perfil.',
  },
  rider: {
    lift: 'Quitar',
    liftTitle: '¿Quitar el límite a {{name}}?',
    liftMessage:
      'Cuando vayáis en la misma salida, verá de ti lo mismo que los demás.',
    follow: 'Seguir',
    followBack: 'Seguir también',
    unfollow: 'Dejar de seguir',
    unfollowTitle: '¿Dejar de seguir a {{name}}?',
    unfollowMessage:
      'Para volver a seguir a esta persona, tendrás que pedírselo.',
    withdraw: 'Cancelar solicitud',
    requested: 'Solicitado',
    accepted: 'Siguiendo',
    followsYou: 'Te sigue',
    wantsToFollow: 'Quiere seguirte',
    accept: 'Aceptar',
    acceptName: 'Aceptar a {{name}}',
    decline: 'Rechazar',
    declineName: 'Rechazar a {{name}}',
    message: 'Mensaje',
    remove: 'Quitar de seguidores',
    removeTitle: '¿Quitar a {{name}} de tus seguidores?',
    removeMessage:
      'Si coincidís en una salida, se aplicará tu ajuste de «Compartir en directo». Lo que le ocultaste sigue oculto.',
    block: 'Bloquear',
    blockTitle: '¿Bloquear a {{name}}?',
    blockMessage:
      'No os veréis en las salidas, no podréis seguiros ni escribiros, ni recibiréis el SOS del otro. No se le avisa.',
    blocked: 'Has bloqueado a esta persona.',
    unblock: 'Desbloquear',
    unblockTitle: '¿Desbloquear a {{name}}?',
    unblockMessage:
      'Podrá volver a verte en las salidas en las que coincidáis.',
  },
  restricted: {
    title: 'Antiguos seguidores que ven menos',
    location: '{{name}} ya no te sigue y continúa sin ver tu ubicación.',
    speed: '{{name}} ya no te sigue y continúa sin ver tu velocidad.',
  },
  scope: {
    title: 'Qué puede ver {{name}}',
    intro:
      'Solo mientras estéis en la misma salida, y nunca en tus zonas protegidas. Puedes cambiarlo cuando quieras.',
    location: 'Ubicación',
    speed: 'Velocidad',
    power: 'Potencia',
    locationHint: 'Si la desactivas, no la verá ni durante un SOS.',
    sharingOff:
      'Ahora no compartes con nadie, así que esto solo se aplica durante un SOS, o cuando lo cambies en Ajustes.',
    summary: {
      nothing: 'No ve datos en directo',
      location: 'Ve tu ubicación',
      speed: 'Ve tu velocidad',
      power: 'Ve tu potencia',
      locationSpeed: 'Ve tu ubicación y velocidad',
      locationPower: 'Ve tu ubicación y potencia',
      speedPower: 'Ve tu velocidad y potencia',
      everything: 'Ve tu ubicación, velocidad y potencia',
    },
  },
  zones: {
    title: 'Zonas protegidas',
    count: '{{used}} de {{most}}',
    intro:
      'Dentro de una zona nadie ve dónde estás. Mantén pulsado el mapa para añadir una.',
    empty: 'Aún no hay zonas. Casi todos empiezan por su casa.',
    swipeHint: 'Desliza una zona a la izquierda para eliminarla.',
    addHere: 'Añadir zona donde estoy',
    noPosition: 'No se conoce tu posición. Mantén pulsado el mapa.',
    radiusOf: 'Radio de {{radius}}',
    newTitle: 'Nueva zona',
    name: 'Nombre',
    firstName: 'Casa',
    radius: 'Radio',
    chosenPlace: 'El lugar que se oculta',
    whyShifted:
      'El círculo está descentrado a propósito, para que su centro no delate tu portal.',
    save: 'Guardar zona',
    saved: 'Ahora nadie te ve dentro de «{{name}}».',
    waiting:
      '«{{name}}» se ha guardado en este móvil. Hasta que se envíe, otros aún podrían ver dónde estabas.',
    deleteName: 'Eliminar {{name}}',
    deleteTitle: '¿Eliminar «{{name}}»?',
    deleteMessage:
      'A partir de ahora te verán allí los ciclistas con los que compartes.',
  },
  warning: {
    title: 'Dentro de tu zona protegida',
    point:
      'Este lugar está dentro de «{{name}}». Los demás verán exactamente dónde está.',
    line: 'Esta ruta entra en «{{name}}». Los demás la verán entera, incluido dónde empieza y acaba.',
    uncheckedTitle: 'Tus zonas protegidas no se han cargado',
    unchecked: 'Puede que esto esté dentro de una, y los demás lo verán.',
    confirm: 'Compartir igualmente',
  },
  contacts: {
    title: 'Contactos de emergencia',
    intro:
      'Cuando envías un SOS, tu móvil abre un SMS para estas personas con tu posición y un enlace para seguirte en directo. No necesitan la app.',
    empty: 'Aún no hay contactos de emergencia',
    emptyHint:
      'Añade a alguien que deba enterarse si envías un SOS. No necesita app ni cuenta.',
    add: 'Añadir contacto',
    edit: 'Editar contacto',
    name: 'Nombre',
    phone: 'Teléfono',
    phoneHint: 'Con el prefijo del país, también funciona en el extranjero.',
    notify: 'Avisar en caso de SOS',
    notifyHint: 'Recibe un enlace a tu posición en directo.',
    alerted: 'Con SOS',
    notAlerted: 'Sin SOS',
    nobodyAlerted:
      'No se avisa a ninguno de tus contactos cuando envías un SOS.',
    delete: 'Eliminar contacto',
    deleteTitle: '¿Eliminar a {{name}}?',
    deleteMessage: 'Ya no recibirá un enlace cuando envíes un SOS.',
  },
  sos: {
    button: 'SOS',
    send: 'Enviar SOS',
    holdHint: 'Mantén pulsado 2 segundos para enviar un SOS.',
    keepHolding: 'Sigue pulsando para enviar un SOS',
    letGo: 'Suelta para cancelar.',
    notSent: 'Aún sin enviar',
    sent: 'SOS enviado',
    unseen: 'Nadie ha visto aún el SOS',
    trying: 'Seguimos intentando enviar tu SOS.',
    waiting:
      'Tu SOS saldrá en cuanto haya conexión. Puede que una llamada o un SMS funcionen ya.',
    refused:
      'El servidor no ha aceptado tu SOS, así que no se ha avisado a nadie. Pide ayuda con una llamada o un SMS.',
    ridersAlerted_zero: 'No se ha avisado a ningún otro ciclista.',
    ridersAlerted_one: 'Se ha avisado a {{count}} ciclista.',
    ridersAlerted_many: 'Se ha avisado a {{count}} de ciclistas.',
    ridersAlerted_other: 'Se ha avisado a {{count}} ciclistas.',
    contactsOnly: 'SOS solo a contactos',
    contactsOnlyHint: 'Ya no estás en la salida.',
    offRide: 'Ya no estás en esta salida, así que sus ciclistas no ven tu SOS.',
    earlier: 'Tu SOS anterior sigue activo',
    earlierHint: 'No se envió a esta salida.',
    noRiderYet:
      'Nadie de la salida lo ha visto aún. Puede que tengan la app cerrada.',
    unreached_one: 'Aún no ha llegado a {{count}} más.',
    unreached_many: 'Aún no ha llegado a {{count}} más.',
    unreached_other: 'Aún no ha llegado a {{count}} más.',
    arrived: 'Tu SOS ya está activo',
    seeReach: 'Abre Softpedal para ver a quién se ha avisado.',
    sharedOpened: 'Un contacto abrió el enlace a las {{time}}',
    linksOpened_one: '{{count}} contacto ha abierto tu enlace.',
    linksOpened_many: '{{count}} de contactos han abierto tu enlace.',
    linksOpened_other: '{{count}} contactos han abierto tu enlace.',
    linksReady:
      'Abre Softpedal para enviar por SMS el enlace en directo a tus contactos.',
    reachOut: 'Toca para llamar o escribir.',
    noContacts:
      'No tienes contactos de emergencia, así que nadie recibe un enlace.',
    noPosition: {
      notRiding:
        'No estás grabando esta salida, así que nadie ve dónde estás. Dilo por SMS o por teléfono.',
      noFix:
        'Tu móvil aún no tiene posición. Di dónde estás por SMS o por teléfono.',
      inZone:
        'Estás en una zona protegida, así que tu posición está oculta. Solo va en tu propio SMS.',
      held: 'Tu posición no sale de este móvil hasta que tus ajustes de privacidad se sincronicen con el servidor. Sí va en tu propio SMS.',
    },
    inDanger: '¿Hay alguien en peligro?',
    notEmergencyServices: 'Softpedal no llama a emergencias.',
    call: 'Llamar',
    callName: 'Llamar a {{name}}',
    callFailed: 'No se ha podido iniciar la llamada. Marca tú el {{phone}}.',
    textName: 'SMS a {{name}}',
    textLink: 'Enviar mi enlace por SMS',
    textPosition: 'Mi posición por SMS',
    textFailed: 'No se ha podido abrir el SMS. Llama por teléfono.',
    notAlerted: 'No recibe enlace',
    noLink: 'Aún sin enlace',
    notOpened: 'Enlace aún sin abrir',
    opened: 'Enlace abierto a las {{time}}',
    clear: 'Estoy bien',
    staysOn: 'Tu SOS sigue activo hasta que lo termines.',
    clearTitle: '¿Estás bien?',
    clearMessage: 'Tu SOS termina para todos los que recibieron el aviso.',
    clearConfirm: 'Terminar SOS',
    clearing: 'Tu «Estoy bien» aún no ha salido. Seguimos intentándolo.',
    stillOn: 'Tu SOS sigue activo',
    leaveRide:
      'Con esto dejas la salida, y sus ciclistas ya no verán tu SOS ni dónde estás. Los enlaces de tus contactos siguen funcionando.',
    leaveAnyway: 'Salir de todos modos',
    deleteAccount:
      'Si eliminas tu cuenta, termina sin avisar a nadie de que estás bien. Los enlaces de tus contactos dejan de funcionar, y no se puede deshacer.',
    endsSharedLink:
      'Tu SOS está activo. Si eliminas este contacto, lo desactivas o cambias su número, el enlace que enviaste a todos deja de funcionar. Envía otro SMS a los demás.',
    finish: {
      sent: 'Si terminas, quienes vienen a ayudarte dejarán de ver dónde estás.',
      unsent: 'Aún no ha salido y, si terminas, llegaría sin tu posición.',
      ok: 'Estoy bien: terminar SOS y salida',
      keepOn: 'Terminar y mantener el SOS',
      stay: 'Seguir compartiendo mi posición',
    },
    other: {
      title: 'SOS de {{name}}',
      hint: 'Toca para abrir el mapa en directo.',
      removal:
        '{{name}} tiene un SOS activo. Si quitas a esta persona, nadie de la salida podrá ver dónde está.',
    },
  },
  text: {
    help: 'SOS de {{name}}: voy en bici y necesito ayuda.',
    position: 'Mi posición a las {{time}}: {{coordinates}}',
    noPosition: 'Mi móvil no sabe dónde estoy.',
    link: 'Sígueme en directo: {{url}}',
    allClear: 'Soy {{name}}: estoy bien y ya no necesito ayuda.',
  },
  view: {
    unnamed: 'Alguien',
    needsHelp: '{{name}} necesita ayuda',
    isOk: '{{name}} está bien',
    alertedAt: 'SOS recibido el {{day}} a las {{time}}',
    near: 'Cerca de {{address}}',
    fixAge: 'Posición de hace {{seconds}}\u00a0s',
    oldFixAge: 'Última posición conocida, de hace {{age}}',
    noPosition: {
      noFix:
        'Su móvil aún no ha enviado ninguna posición. Aparecerá aquí en cuanto lo haga.',
      hidden:
        'Su posición está oculta porque está en una de sus zonas protegidas. Llama a esta persona, o mira si te ha enviado un SMS con las coordenadas.',
      finished:
        'Ha terminado la salida, así que su posición ya no se comparte. No ha dicho que esté bien.',
      cleared: 'Ha terminado su SOS, y su posición ya no se comparte.',
    },
    openInMaps: 'Abrir en Mapas',
    copy: 'Copiar coordenadas',
    copied: 'Coordenadas copiadas',
    outOfDate: 'Sin conexión: puede que esto no esté al día. Reintentando…',
    link_expired: {
      title: 'Este enlace ha caducado',
      message:
        'Un enlace de SOS deja de funcionar 24 horas después de la salida.',
    },
    not_found: {
      title: 'Este enlace no funciona',
      message:
        'Comprueba que has abierto el enlace completo. Si te preocupa la persona que lo envió, llámala.',
    },
  },
};
