import type { French } from '../languages';

export const errors: French['errors'] = {
  unreachable: 'Connexion impossible',
  not_written:
    'Votre téléphone n’a pas pu enregistrer le fichier. Il est peut-être plein.',
  unexpected: 'Une erreur s’est produite. Réessayez.',
  invalid_input: 'Une information n’est pas valide. Vérifiez-la et réessayez.',
  unauthorized: 'Reconnectez-vous pour continuer.',
  tier_limit: 'Votre forfait a atteint sa limite.',
  forbidden: 'Vous n’avez pas l’autorisation de faire cela.',
  not_found: 'Cet élément n’est plus disponible.',
  id_taken: 'Impossible d’enregistrer. Réessayez.',
  too_large: 'C’est trop volumineux pour être envoyé.',
  rate_limited: 'Trop de tentatives. Réessayez dans {{minutes}}\u00a0min.',
  server_error: 'Le serveur a rencontré un problème. Réessayez.',
  unavailable: 'Le serveur est indisponible. Réessayez dans un instant.',
  wrong_code: 'Ce code est incorrect ou a expiré.',
  account_suspended:
    'Ce compte est suspendu. Pour en savoir plus, écrivez à {{supportEmail}}.',
  invitation_needed:
    'Ici, il faut une invitation pour s’inscrire. Demandez-en une à un membre de votre groupe.',
  wrong_passkey: 'Cette clé d’accès a été refusée. Connectez-vous par e-mail.',
  passkey_not_added: 'Impossible d’ajouter la clé d’accès. Réessayez.',
  too_many_passkeys: 'Retirez une clé d’accès avant d’en ajouter une autre.',
  too_many_sensors: 'Oubliez un capteur avant d’en associer un autre.',
  receipt_refused: 'La boutique n’a pas confirmé cet achat.',
  purchase_taken: 'Cet achat appartient à un autre compte Softpedal.',
  store_unavailable:
    'La boutique est injoignable. Votre forfait ne change pas.',
  mail_unavailable:
    'L’e-mail n’a pas pu être envoyé. Réessayez dans un instant.',
  cannot_message: 'Vous ne pouvez pas écrire à cette personne.',
  last_channel: 'Un groupe doit avoir au moins un salon.',
  too_many_channels: 'Supprimez un salon avant d’en ajouter un autre.',
  removed_from_group:
    'Votre accès à ce groupe a été retiré. Demandez une nouvelle invitation à un admin.',
  group_owner: 'Seule la personne propriétaire du groupe peut le faire.',
  invite_unknown:
    'Cette invitation est mal saisie ou a été renouvelée. Vérifiez-la ou demandez-en une nouvelle.',
  invite_expired: 'Cette invitation a expiré. Demandez-en une nouvelle.',
  last_admin: 'Nommez d’abord un autre admin.',
  too_many_groups:
    'Vous avez déjà 20 groupes. Supprimez-en ou cédez-en un d’abord.',
  photo_too_large: 'Une photo est limitée à 15\u00a0Mo et 110 mégapixels.',
  voice_too_long: 'Un message vocal est limité à 2 minutes.',
  unsupported_media: 'Ce type de fichier ne peut pas être envoyé.',
  bad_range: 'Impossible de charger le fichier. Réessayez.',
  regroup_limit: 'Retirez un point de ralliement avant d’en placer un autre.',
  ride_in_sos: 'Un SOS est encore en cours sur cette sortie.',
  ride_full: 'Cette sortie est complète.',
  ride_over: 'Cette sortie est terminée.',
  ride_started: 'Cette sortie a déjà commencé.',
  rider_declined: 'Cette personne a indiqué ne pas pouvoir venir.',
  route_not_shared: 'Ce parcours n’a pas été partagé. Choisissez-en un autre.',
  pace_group_limit: 'Une sortie peut compter jusqu’à six groupes d’allure.',
  track_too_long: 'Un enregistrement est limité à 48 heures.',
  waypoint_off_map:
    'Le point de passage {{waypoint}} est trop loin d’une route connue. Zone couverte par la carte\u00a0: {{area}}.',
  no_route:
    'Le point de passage {{waypoint}} est inaccessible à vélo. Déplacez-le.',
  route_too_long: 'Ce parcours est trop long. Coupez-le en deux.',
  gpx_empty:
    'Ce fichier ne contient ni parcours ni trace. Une séance en intérieur n’a pas de positions.',
  gpx_broken:
    'Ce fichier est endommagé ou n’est ni FIT, ni TCX, ni GPX. Si c’est un zip, décompressez-le d’abord.',
  gpx_separate_routes: 'Ce fichier contient {{count}} parcours distincts.',
  gpx_too_large: 'Un fichier est limité à 25\u00a0Mo.',
  gpx_only_waypoints:
    'Ce fichier ne contient que quelques points de passage, que notre carte ne sait pas relier. Exportez-le en tant que trace.',
  gpx_no_recording:
    'Ce fichier contient un parcours, mais aucune sortie enregistrée.',
  no_map:
    'Ce serveur n’a pas encore de carte. Vous pouvez tout de même importer un fichier GPX.',
  routing_unavailable:
    'Le calcul de parcours redémarre. Réessayez dans un instant.',
  unblock_first: 'Débloquez d’abord cette personne.',
  zone_limit: 'Cinq zones au maximum',
  contact_limit: 'Vous pouvez avoir jusqu’à dix contacts d’urgence.',
  link_expired: 'Ce lien a expiré.',
};
