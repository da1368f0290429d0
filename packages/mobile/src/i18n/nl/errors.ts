import type { Dutch } from '../languages';

export const errors: Dutch['errors'] = {
  unreachable: 'Geen verbinding',
  not_written:
    'Je telefoon kon het bestand niet opslaan. Misschien is hij vol.',
  unexpected: 'Er ging iets mis. Probeer het opnieuw.',
  invalid_input: 'Hier klopt iets niet. Controleer het en probeer het opnieuw.',
  unauthorized: 'Log opnieuw in om verder te gaan.',
  tier_limit: 'Je abonnement heeft geen ruimte meer.',
  forbidden: 'Daar heb je geen rechten voor.',
  not_found: 'Dit is niet meer beschikbaar.',
  id_taken: 'Opslaan is niet gelukt. Probeer het opnieuw.',
  too_large: 'Dat is te groot om te versturen.',
  rate_limited:
    'Te veel pogingen. Probeer het over {{minutes}}\u00a0min opnieuw.',
  server_error: 'De server had een probleem. Probeer het opnieuw.',
  unavailable: 'De server is nu niet beschikbaar. Probeer het zo opnieuw.',
  wrong_code: 'Die code is onjuist of verlopen.',
  account_suspended:
    'Dit account is geschorst. Mail met vragen naar {{supportEmail}}.',
  invitation_needed:
    'Nieuwe fietsers hebben hier een uitnodiging nodig. Vraag iemand uit je groep erom.',
  wrong_passkey: 'Die passkey is niet geaccepteerd. Log in via e-mail.',
  passkey_not_added:
    'De passkey kon niet worden toegevoegd. Probeer het opnieuw.',
  too_many_passkeys: 'Verwijder een passkey voordat je er een toevoegt.',
  too_many_sensors: 'Ontkoppel een sensor voordat je een andere koppelt.',
  receipt_refused: 'De store heeft deze aankoop niet bevestigd.',
  purchase_taken: 'Deze aankoop hoort bij een ander Softpedal-account.',
  store_unavailable:
    'De store is niet bereikbaar. Je abonnement blijft hetzelfde.',
  mail_unavailable:
    'De e-mail kon niet worden verstuurd. Probeer het zo opnieuw.',
  cannot_message: 'Je kunt deze fietser geen bericht sturen.',
  last_channel: 'Een groep heeft minstens één kanaal nodig.',
  too_many_channels: 'Verwijder een kanaal voordat je er een toevoegt.',
  removed_from_group:
    'Je bent uit deze groep verwijderd. Vraag een beheerder om een nieuwe uitnodiging.',
  group_owner: 'Alleen de eigenaar van de groep kan dat doen.',
  invite_unknown:
    'Deze uitnodiging is verkeerd getypt of vernieuwd. Kijk het na of vraag een nieuwe.',
  invite_expired: 'Deze uitnodiging is verlopen. Vraag een nieuwe.',
  last_admin: 'Maak eerst iemand anders beheerder.',
  too_many_groups:
    'Je bent al eigenaar van 20 groepen. Verwijder er eerst een of draag er een over.',
  photo_too_large: 'Een foto mag maximaal 15\u00a0MB en 110 megapixel zijn.',
  voice_too_long: 'Een spraakbericht mag maximaal 2 minuten duren.',
  unsupported_media: 'Dit soort bestand kan niet worden verstuurd.',
  bad_range: 'Het bestand kon niet worden geladen. Probeer het opnieuw.',
  regroup_limit: 'Verwijder een wachtpunt voordat je een nieuw plaatst.',
  ride_in_sos: 'Op deze rit is nog een SOS actief.',
  ride_full: 'Deze rit is vol.',
  ride_over: 'Deze rit is voorbij.',
  ride_started: 'Deze rit is al begonnen.',
  rider_declined: 'Deze fietser heeft zich afgemeld.',
  route_not_shared: 'Deze route is niet gedeeld. Kies een andere.',
  pace_group_limit: 'Een rit kan maximaal zes tempogroepen hebben.',
  track_too_long: 'Een opname mag maximaal 48 uur duren.',
  waypoint_off_map:
    'Routepunt {{waypoint}} ligt te ver van een bekende weg. De kaart dekt: {{area}}.',
  no_route:
    'Routepunt {{waypoint}} is niet per fiets te bereiken. Verplaats het.',
  route_too_long: 'Deze route is te lang. Splits hem in tweeën.',
  gpx_empty:
    'Dit bestand bevat geen route of track. Een binnenrit heeft geen posities.',
  gpx_broken:
    'Dit bestand is beschadigd of is geen FIT-, TCX- of GPX-bestand. Pak een zip eerst uit.',
  gpx_separate_routes: 'Dit bestand bevat {{count}} losse routes.',
  gpx_too_large: 'Een bestand mag maximaal 25\u00a0MB zijn.',
  gpx_only_waypoints:
    'Dit bestand bevat maar een paar routepunten, en onze kaart kent er geen weg tussen. Exporteer het als track.',
  gpx_no_recording: 'Dit bestand bevat een route, maar geen opgenomen rit.',
  no_map:
    'Deze server heeft nog geen kaart. Je kunt wel een GPX-bestand importeren.',
  routing_unavailable:
    'De routeplanner start opnieuw. Probeer het zo nog eens.',
  unblock_first: 'Deblokkeer deze fietser eerst.',
  zone_limit: 'Maximaal vijf zones',
  contact_limit: 'Je kunt maximaal tien noodcontacten hebben.',
  link_expired: 'Deze link is verlopen.',
};
