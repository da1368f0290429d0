import type { Spanish } from '../languages';

export const errors: Spanish['errors'] = {
  unreachable: 'No hay conexión',
  not_written:
    'Tu móvil no ha podido guardar el archivo. Puede que esté lleno.',
  unexpected: 'Algo ha fallado. Inténtalo de nuevo.',
  invalid_input: 'Hay algún dato no válido. Revísalo e inténtalo de nuevo.',
  unauthorized: 'Vuelve a iniciar sesión para continuar.',
  tier_limit: 'Tu plan ha llegado al límite.',
  forbidden: 'No tienes permiso para hacer eso.',
  not_found: 'Esto ya no está disponible.',
  id_taken: 'No se ha podido guardar. Inténtalo de nuevo.',
  too_large: 'Es demasiado grande para enviarlo.',
  rate_limited: 'Demasiados intentos. Vuelve a probar en {{minutes}}\u00a0min.',
  server_error: 'El servidor ha tenido un problema. Inténtalo de nuevo.',
  unavailable: 'El servidor no está disponible. Inténtalo en un momento.',
  wrong_code: 'Ese código es incorrecto o ha caducado.',
  account_suspended:
    'Esta cuenta está suspendida. Para saber más, escribe a {{supportEmail}}.',
  invitation_needed:
    'Aquí hace falta una invitación para registrarse. Pídesela a alguien de tu grupo.',
  wrong_passkey:
    'No se ha aceptado esa llave de acceso. Inicia sesión por correo.',
  passkey_not_added:
    'No se ha podido añadir la llave de acceso. Inténtalo de nuevo.',
  too_many_passkeys: 'Quita una llave de acceso antes de añadir otra.',
  too_many_sensors: 'Olvida un sensor antes de vincular otro.',
  receipt_refused: 'La tienda no ha confirmado esta compra.',
  purchase_taken: 'Esta compra pertenece a otra cuenta de Softpedal.',
  store_unavailable: 'No hay conexión con la tienda. Tu plan no cambia.',
  mail_unavailable:
    'No se ha podido enviar el correo. Inténtalo en un momento.',
  cannot_message: 'No puedes escribir a esta persona.',
  last_channel: 'Un grupo necesita al menos un canal.',
  too_many_channels: 'Elimina un canal antes de añadir otro.',
  removed_from_group:
    'Te han expulsado de este grupo. Pide una invitación nueva a un admin.',
  group_owner: 'Solo puede hacerlo la persona responsable del grupo.',
  invite_unknown:
    'Esta invitación está mal escrita o se ha renovado. Revísala o pide otra.',
  invite_expired: 'Esta invitación ha caducado. Pide otra.',
  last_admin: 'Nombra antes a otro admin.',
  too_many_groups: 'Ya tienes 20 grupos. Elimina o cede uno antes.',
  photo_too_large: 'Una foto puede tener hasta 15\u00a0MB y 110 megapíxeles.',
  voice_too_long: 'Un mensaje de voz puede durar hasta 2 minutos.',
  unsupported_media: 'Este tipo de archivo no se puede enviar.',
  bad_range: 'No se ha podido cargar el archivo. Inténtalo de nuevo.',
  regroup_limit: 'Quita un punto de reagrupación antes de marcar otro.',
  ride_in_sos: 'En esta salida aún hay un SOS activo.',
  ride_full: 'Esta salida está completa.',
  ride_over: 'Esta salida ha terminado.',
  ride_started: 'Esta salida ya ha empezado.',
  rider_declined: 'Esta persona ha dicho que no puede ir.',
  route_not_shared: 'Esta ruta no se ha compartido. Elige otra.',
  pace_group_limit: 'Una salida puede tener hasta seis grupos de ritmo.',
  track_too_long: 'Una grabación puede durar hasta 48 horas.',
  waypoint_off_map:
    'El punto de paso {{waypoint}} está demasiado lejos de una vía conocida. El mapa cubre: {{area}}.',
  no_route:
    'No se puede llegar en bici al punto de paso {{waypoint}}. Muévelo.',
  route_too_long: 'Esta ruta es demasiado larga. Divídela en dos.',
  gpx_empty:
    'Este archivo no contiene ninguna ruta ni track. Una sesión de rodillo no tiene posiciones.',
  gpx_broken:
    'Este archivo está dañado o no es FIT, TCX ni GPX. Si es un zip, descomprímelo antes.',
  gpx_separate_routes: 'Este archivo contiene {{count}} rutas distintas.',
  gpx_too_large: 'Un archivo puede tener hasta 25\u00a0MB.',
  gpx_only_waypoints:
    'Este archivo solo tiene unos puntos de paso, y nuestro mapa no tiene camino entre ellos. Expórtalo como track.',
  gpx_no_recording:
    'Este archivo contiene una ruta, pero ninguna salida grabada.',
  no_map:
    'Este servidor aún no tiene mapa. Aun así, puedes importar un archivo GPX.',
  routing_unavailable:
    'El cálculo de rutas se está reiniciando. Inténtalo en un momento.',
  unblock_first: 'Desbloquea antes a esta persona.',
  zone_limit: 'Máximo cinco zonas',
  contact_limit: 'Puedes tener hasta diez contactos de emergencia.',
  link_expired: 'Este enlace ha caducado.',
};
