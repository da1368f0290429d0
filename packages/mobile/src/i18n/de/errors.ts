import type { German } from '../languages';

export const errors: German['errors'] = {
  unreachable: 'Keine Verbindung',
  not_written:
    'Dein Handy konnte die Datei nicht speichern. Vielleicht ist es voll.',
  unexpected: 'Etwas ist schiefgegangen. Versuch es noch einmal.',
  invalid_input:
    'Eine Angabe ist ungültig. Prüfe sie und versuch es noch einmal.',
  unauthorized: 'Melde dich erneut an, um weiterzumachen.',
  tier_limit: 'In deinem Tarif ist kein Platz mehr.',
  forbidden: 'Dazu fehlt dir die Berechtigung.',
  not_found: 'Das ist nicht mehr verfügbar.',
  id_taken: 'Das ließ sich nicht speichern. Versuch es noch einmal.',
  too_large: 'Das ist zu groß zum Senden.',
  rate_limited: 'Zu viele Versuche. Versuch es in {{minutes}}\u00a0min wieder.',
  server_error: 'Der Server hatte ein Problem. Versuch es noch einmal.',
  unavailable:
    'Der Server ist gerade nicht verfügbar. Versuch es gleich noch einmal.',
  wrong_code: 'Der Code ist falsch oder abgelaufen.',
  account_suspended:
    'Dieses Konto ist gesperrt. Bei Fragen schreib an {{supportEmail}}.',
  invitation_needed:
    'Wer neu ist, braucht hier eine Einladung. Bitte jemanden aus deiner Gruppe darum.',
  wrong_passkey:
    'Der Passkey wurde nicht akzeptiert. Melde dich per E-Mail an.',
  passkey_not_added:
    'Der Passkey ließ sich nicht hinzufügen. Versuch es noch einmal.',
  too_many_passkeys:
    'Entferne einen Passkey, bevor du einen weiteren hinzufügst.',
  too_many_sensors: 'Entkopple einen Sensor, bevor du einen weiteren koppelst.',
  receipt_refused: 'Der Store hat diesen Kauf nicht bestätigt.',
  purchase_taken: 'Dieser Kauf gehört zu einem anderen Softpedal-Konto.',
  store_unavailable:
    'Der Store ist nicht erreichbar. Dein Tarif bleibt gleich.',
  mail_unavailable:
    'Die E-Mail ließ sich nicht senden. Versuch es gleich noch einmal.',
  cannot_message: 'Du kannst dieser Person nicht schreiben.',
  last_channel: 'Eine Gruppe braucht mindestens einen Kanal.',
  too_many_channels: 'Lösche einen Kanal, bevor du einen weiteren anlegst.',
  removed_from_group:
    'Du wurdest aus dieser Gruppe entfernt. Bitte einen Admin um eine neue Einladung.',
  group_owner: 'Das kann nur der Vorsitz der Gruppe.',
  invite_unknown:
    'Diese Einladung enthält einen Tippfehler oder wurde erneuert. Prüfe sie oder bitte um eine neue.',
  invite_expired: 'Diese Einladung ist abgelaufen. Bitte um eine neue.',
  last_admin: 'Mach zuerst jemand anderen zum Admin.',
  too_many_groups:
    'Dir gehören schon 20 Gruppen. Lösche oder übergib zuerst eine.',
  photo_too_large: 'Ein Foto darf bis zu 15\u00a0MB und 110 Megapixel haben.',
  voice_too_long: 'Eine Sprachnachricht darf bis zu 2 Minuten lang sein.',
  unsupported_media: 'Diese Art von Datei lässt sich nicht senden.',
  bad_range: 'Die Datei ließ sich nicht laden. Versuch es noch einmal.',
  regroup_limit: 'Entferne einen Wartepunkt, bevor du einen weiteren setzt.',
  ride_in_sos: 'Auf dieser Fahrt ist noch ein SOS aktiv.',
  ride_full: 'Diese Fahrt ist voll.',
  ride_over: 'Diese Fahrt ist vorbei.',
  ride_started: 'Diese Fahrt hat schon begonnen.',
  rider_declined: 'Diese Person hat abgesagt.',
  route_not_shared: 'Diese Route wurde nicht freigegeben. Wähle eine andere.',
  pace_group_limit: 'Eine Fahrt kann bis zu sechs Tempogruppen haben.',
  track_too_long: 'Eine Aufzeichnung darf bis zu 48 Stunden lang sein.',
  waypoint_off_map:
    'Wegpunkt {{waypoint}} liegt zu weit von einer bekannten Straße entfernt. Die Karte umfasst: {{area}}.',
  no_route:
    'Wegpunkt {{waypoint}} ist mit dem Rad nicht erreichbar. Verschiebe ihn.',
  route_too_long: 'Diese Route ist zu lang. Teile sie in zwei.',
  gpx_empty:
    'Diese Datei enthält weder Route noch Track. Eine Indoor-Fahrt hat keine Positionen.',
  gpx_broken:
    'Diese Datei ist beschädigt oder keine FIT-, TCX- oder GPX-Datei. Entpacke eine ZIP-Datei zuerst.',
  gpx_separate_routes: 'Diese Datei enthält {{count}} getrennte Routen.',
  gpx_too_large: 'Eine Datei darf bis zu 25\u00a0MB groß sein.',
  gpx_only_waypoints:
    'Diese Datei enthält nur wenige Wegpunkte, und unsere Karte kennt keinen Weg dazwischen. Exportiere sie als Track.',
  gpx_no_recording:
    'Diese Datei enthält eine Route, aber keine aufgezeichnete Fahrt.',
  no_map:
    'Dieser Server hat noch keine Karte. Du kannst trotzdem eine GPX-Datei importieren.',
  routing_unavailable:
    'Die Routenplanung startet neu. Versuch es gleich noch einmal.',
  unblock_first: 'Heb zuerst die Blockierung dieser Person auf.',
  zone_limit: 'Höchstens fünf Zonen',
  contact_limit: 'Du kannst bis zu zehn Notfallkontakte haben.',
  link_expired: 'Dieser Link ist abgelaufen.',
};
