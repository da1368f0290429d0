import type { German } from '../languages';

export const sosPage: German['sosPage'] = {
  unnamed: 'Jemand',
  title: { sos: '{{name}} braucht Hilfe', sosCleared: '{{name}} ist wohlauf' },
  push: {
    sos: 'Hat auf einer Radtour SOS gedrückt. Tippe, um zu sehen, wo.',
    sosCleared: 'Hat Entwarnung gegeben.',
  },
  received:
    'Die Person hat auf einer Radtour SOS gedrückt. Der Alarm kam {{ago}} an.',
  near: 'Nähe {{address}}',
  fixAge: 'Zuletzt geortet {{ago}}',
  oldFixAge: 'Letzte bekannte Position: {{ago}}',
  noPosition: {
    noFix:
      'Das Handy hat noch keine Position gesendet. Sie erscheint hier, sobald sie ankommt.',
    hidden:
      'Die Position ist verborgen, weil die Person in einer ihrer Schutzzonen ist. Ruf sie an oder sieh nach, ob sie dir die Koordinaten per SMS geschickt hat.',
    finished:
      'Die Person hat die Fahrt beendet, darum wird ihre Position nicht mehr geteilt. Entwarnung hat sie nicht gegeben.',
    cleared:
      'Die Person hat Entwarnung gegeben, und ihre Position wird nicht mehr geteilt.',
  },
  mapLabel: 'Die Straßen rund um die Position, Norden ist oben',
  mapCredit: '© OpenStreetMap-Mitwirkende',
  openInMaps: 'In Karten öffnen',
  openInApp: 'In der Softpedal-App öffnen',
  notEmergencyServices: 'Softpedal ruft keinen Rettungsdienst.',
  dialYourself:
    'Wenn die Person in Gefahr sein könnte, wähle jetzt den Notruf.',
  offline:
    'Keine Verbindung, das ist also vielleicht nicht aktuell. Neuer Versuch…',
  expiredTitle: 'Dieser Link ist abgelaufen',
  expiredBody: 'Ein SOS-Link gilt bis 24 Stunden nach der Fahrt.',
  unknownTitle: 'Dieser Link funktioniert nicht',
  unknownBody:
    'Prüfe, ob du den ganzen Link geöffnet hast. Wenn du dir Sorgen um die Person machst, die ihn geschickt hat, ruf sie an.',
  profileTitle: 'Gemeinsam fahren mit Softpedal',
  profileBody:
    'Jemand hat ein Profil mit dir geteilt. Öffne diesen Link auf einem Handy mit der Softpedal-App, um es zu sehen und eine Follower-Anfrage zu senden.',
};
