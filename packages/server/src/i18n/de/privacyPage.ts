import type { German } from '../languages';

export const privacyPage: German['privacyPage'] = {
  title: 'Datenschutz',
  operator: {
    title: 'Wer deine Daten hat',
    text: 'Softpedal speichert deine Daten auf diesem Server und nutzt sie nur für den Betrieb der App. Es gibt keine Werbung und keine Nutzungsanalyse. Wer den Server betreibt, kann alles Gespeicherte lesen, auch Schutzzonen und Direktnachrichten: Nichts ist Ende-zu-Ende-verschlüsselt.',
  },
  stored: {
    title: 'Was gespeichert wird',
    text: 'Dein Konto: E-Mail-Adresse, Name, Foto, Sprache, Zeitzone, Einstellungen, Ziele, Anmeldungen samt Kennung für Mitteilungen, Passkeys, gekoppelte Sensoren, dein Tarif samt Kaufbeleg und deine Telefonnummer, wenn du sie angibst.\n\nDein Fahren: Fahrten und deine Antworten darauf, Routen, gemerkte Stopps, Notizen zu Stopps, SOS-Alarme und Tracks mit Standort, Zeit, Tempo, Höhe und Leistung. Auch Standorte in deinen Schutzzonen werden gespeichert, ebenso die Zonen. Was du von einem Track abschneidest und Strecken mit Auto oder Zug bleiben, bis du den Track löschst. Von einer importierten Datei bleibt nur die Fahrt oder Route.\n\nAndere Menschen: deine Gruppen, wem du folgst und wen du blockierst, Nachrichten, Beiträge, Fotos, Sprachnotizen und Meldungen sowie Namen und Nummern deiner Notfallkontakte. Fotos verlieren ihre Metadaten.',
  },
  positions: {
    title: 'Wer sieht, wo du bist',
    text: 'Dein Standort wird nur auf einer Fahrt aufgezeichnet, die du gestartet hast, und bei einem SOS. Wer mitfährt, sieht ihn so, wie deine Einstellungen es erlauben. Ein neues Konto teilt mit allen auf der Fahrt, und bei einer öffentlichen kann jede Person mit Konto dabei sein. In deinen Schutzzonen sieht niemand von ihnen deinen Standort.\n\nEin Track gehört nur dir, bis du ihn mit einer Gruppe teilst. Deine Gruppen sehen deine Wochendistanz, und du kannst der Leitung einer Fahrt deine Telefonnummer und deinen Notfallkontakt zeigen. Eine Suche in der Nähe sendet deinen Standort an den Server, der ihn nicht behält.',
  },
  shared: {
    title: 'Was andere sehen',
    text: 'Andere können deinen Namen und dein Foto finden und dir schreiben, sehen aber nie deine E-Mail-Adresse. Fahrten, Routen, Nachrichten und Beiträge sehen die, für die du sie bestimmst. Du kannst jede Person blockieren oder melden. Ein Foto, das du mit den Mitfahrern einer Fahrt teilst, sehen alle, die mitgefahren sind.',
  },
  links: {
    title: 'Links, die kein Konto brauchen',
    text: 'Wer einen solchen Link hat, kann ihn öffnen. Ein SOS-Link und ein Live-Link zeigen deinen Namen und, außerhalb deiner Zonen, deinen Standort. Ein Live-Link sagt auch, wann du zurück sein solltest. Der Link zu einer Fahrt zeigt ihren Plan und keine Personen, die Einladung einer Gruppe deren Namen, Beschreibung und Größe. Dein Kalender-Link nennt die Fahrten, bei denen du dabei bist, und die der letzten 90 Tage, samt Treffpunkt. Du kannst deine Links zurückziehen, und ein SOS-Link endet 24 Stunden nach der Fahrt oder wenn du seinen Kontakt entfernst.',
  },
  thirdParties: {
    title: 'Wer sonst Daten erhält',
    text: 'Der E-Mail-Anbieter des Betreibers befördert Anmeldecodes, Hinweise auf geänderte Fahrten, Meldungen und Support-Nachrichten. Google zeichnet die Karte in der App und erhält dadurch deine IP-Adresse und den gezeigten Ausschnitt. Unter Android liest Software von Google auch QR-Codes. Beides kann Nutzungsdaten an Google senden. Käufe laufen über deinen App-Store. Diese Webseiten setzen keine Cookies.',
  },
  phone: {
    title: 'Auf deinem Handy',
    text: 'Die App behält Kopien für die Nutzung ohne Netz, alles, was noch hochzuladen ist, und ein kurzes Fehlerprotokoll, das nur gesendet wird, wenn du es an eine Support-Nachricht anhängst. Es nennt, was wann fehlschlug, ohne Standorte oder Nachrichten. Eine Support-Nachricht geht per E-Mail an den Betreiber, mit deiner Adresse, Kontokennung, deinem Tarif und deiner Sprache.',
  },
  kept: {
    title: 'Wie lange es bleibt',
    text: 'Deine Daten bleiben, bis du sie oder dein Konto löschst. Der Plan einer gelöschten Fahrt, die andere gefahren sein könnten, bleibt 90 Tage oder solange jemand einen Track davon hat. Eine gelöschte Route bleibt, solange eine Fahrt sie nutzt. Mitteilungen bleiben etwa eine Woche, eine Anmeldung 180 Tage nach der letzten Nutzung. Gegen Missbrauch bleiben codierte Formen von IP- und E-Mail-Adressen etwa einen Tag. Das Protokoll des Servers enthält keine Namen, Adressen oder Standorte. Eine Meldung behält eine Kopie des gemeldeten Texts, bis sie erledigt ist, und geht per E-Mail an den Betreiber. Dessen Sicherungen können Gelöschtes noch enthalten.',
  },
  choices: {
    title: 'Deine Möglichkeiten',
    text: 'In den Einstellungen der App kannst du deine Angaben und das Teilen ändern, deine Daten exportieren und dein Konto löschen. Nach dem Löschen bleiben veröffentlichte Routen, Notizen zu Stopps, Fahrten, bei denen andere dabei sind, und deine Meldungen ohne deinen Namen erhalten. Ebenso eine codierte Kennung des Kontos, durch die deine Handys von der Löschung erfahren.',
  },
  contact: 'Bei Fragen zu deinen Daten schreib an',
};
