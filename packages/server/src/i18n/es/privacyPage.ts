import type { Spanish } from '../languages';

export const privacyPage: Spanish['privacyPage'] = {
  title: 'Privacidad',
  operator: {
    title: 'Quién tiene tus datos',
    text: 'Softpedal guarda tus datos en este servidor y solo los usa para que la app funcione. No hay publicidad ni analítica. Quien gestiona el servidor puede leer todo lo guardado, también las zonas protegidas y los mensajes directos: nada va cifrado de extremo a extremo.',
  },
  stored: {
    title: 'Qué se guarda',
    text: 'Tu cuenta: correo, nombre, foto, idioma, zona horaria, ajustes, objetivos, sesiones con su identificador de notificaciones, llaves de acceso, sensores vinculados, tu plan con su recibo y tu teléfono, si lo añades.\n\nTus salidas: las salidas y tus respuestas, rutas, paradas guardadas, notas sobre paradas, alertas SOS y tracks con ubicación, hora, velocidad, altitud y potencia. También se guardan tus zonas protegidas y las ubicaciones dentro de ellas. Lo que recortas de un track y los tramos en coche o tren se conservan hasta que eliminas el track. De un archivo importado solo se guarda la salida o la ruta.\n\nOtras personas: tus grupos, a quién sigues y bloqueas, mensajes, publicaciones, fotos, notas de voz y denuncias, y los nombres y números de tus contactos de emergencia. Las fotos pierden sus metadatos.',
  },
  positions: {
    title: 'Quién ve dónde estás',
    text: 'Tu ubicación solo se registra en una salida que has iniciado y durante un SOS. Quienes van en ella la ven según tus ajustes. Una cuenta nueva comparte con todos los de la salida, y cualquiera con cuenta puede apuntarse a una pública. En tus zonas protegidas ningún otro ciclista ve tu ubicación.\n\nUn track es solo tuyo hasta que lo compartes con un grupo. Tus grupos ven tu distancia semanal, y puedes dejar que los guías de una salida vean tu teléfono y tu contacto de emergencia. Una búsqueda cercana envía tu ubicación al servidor, que no la guarda.',
  },
  shared: {
    title: 'Qué ven los demás',
    text: 'Otros ciclistas pueden encontrar tu nombre y tu foto y escribirte, pero nunca ven tu correo. Las salidas, rutas, mensajes y publicaciones los ven quienes tú eliges. Puedes bloquear o denunciar a cualquiera. Una foto que compartes con una salida la ven todos los que la hicieron.',
  },
  links: {
    title: 'Enlaces que no piden cuenta',
    text: 'Cualquiera que tenga uno puede abrirlo. Un enlace SOS y un enlace de seguimiento muestran tu nombre y, fuera de tus zonas, tu ubicación. El de seguimiento dice también cuándo deberías volver. El enlace de una salida muestra su plan y a ningún ciclista, y la invitación de un grupo, su nombre, descripción y tamaño. Tu enlace de calendario lista las salidas a las que vas, y las de los últimos 90 días, con su punto de encuentro. Puedes retirar tus enlaces, y un enlace SOS termina 24 horas después de la salida, o cuando eliminas su contacto.',
  },
  thirdParties: {
    title: 'Quién más recibe datos',
    text: 'El proveedor de correo del operador transporta los códigos de acceso, los avisos de cambios en salidas, las denuncias y los mensajes de soporte. Google dibuja el mapa de la app, así que recibe tu dirección IP y la zona en pantalla. En Android, un software de Google lee también los códigos QR. Ambos pueden enviar datos de uso a Google. Las compras pasan por tu tienda de apps. Estas páginas no usan cookies.',
  },
  phone: {
    title: 'En tu móvil',
    text: 'La app guarda copias para usarla sin conexión, lo que falta por subir y un breve registro de fallos que solo se envía si lo adjuntas a un mensaje de soporte. Dice qué falló y cuándo, sin ubicaciones ni mensajes. Un mensaje de soporte llega al operador por correo, con tu dirección, número de cuenta, plan e idioma.',
  },
  kept: {
    title: 'Cuánto tiempo se guarda',
    text: 'Tus datos se conservan hasta que los borras o eliminas tu cuenta. El plan de una salida eliminada que otros pudieron hacer se conserva 90 días, o mientras alguien tenga un track de ella. Una ruta eliminada se conserva mientras una salida la use. Las notificaciones se guardan cerca de una semana, y una sesión, 180 días desde su último uso. Contra los abusos, se guardan cerca de un día formas codificadas de las direcciones IP y de correo. El registro del servidor no contiene nombres, direcciones ni ubicaciones. Una denuncia conserva una copia del texto denunciado hasta que se cierra, y el operador la recibe por correo. Sus copias de seguridad pueden contener aún lo que has borrado.',
  },
  choices: {
    title: 'Tus opciones',
    text: 'En los Ajustes de la app puedes cambiar tus datos y lo que compartes, exportar tus datos y eliminar tu cuenta. Tras eliminarla, las rutas que publicaste, las notas sobre paradas, las salidas a las que se apuntaron otros y tus denuncias se conservan sin tu nombre. También un identificador codificado de la cuenta, por el que tus móviles saben que ya no existe.',
  },
  contact: 'Si tienes preguntas sobre tus datos, escribe a',
};
