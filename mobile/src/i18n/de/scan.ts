import type { Translations } from '../translations';

export const scan: Translations['scan'] = {
  title: 'Sticker scannen',
  search: 'Raum oder Platz suchen',
  scanAgain: 'Anderen Sticker scannen',
  notNow: 'Jetzt nicht',
  torchOn: 'Taschenlampe einschalten',
  torchOff: 'Taschenlampe ausschalten',
  openSettings: 'Einstellungen öffnen',
  failed: 'Das hat nicht geklappt',
  offline: 'Zum Einchecken brauchst du eine Verbindung. Versuch es erneut, sobald du online bist.',
  stayCheckedIn: 'Eingecheckt bleiben',
  keepLocker: 'Schließfach behalten',
  lockerLimit: 'Du hast heute schon ein Schließfach gebucht. Pro Person und Tag gibt es eins.',
  camera: {
    allow: 'Kamera erlauben',
    denied: {
      title: 'Kein Zugriff auf die Kamera',
      message:
        'Alcove braucht die Kamera, um den QR-Sticker an einem Platz oder Raum zu lesen. Beim Scannen entstehen keine Fotos.',
    },
    failed: {
      title: 'Die Kamera startet nicht',
      message: 'Vielleicht nutzt eine andere App sie gerade.',
    },
  },
  nfc: {
    action: 'NFC-Sticker lesen',
    reading: {
      title: 'Bereit zum Scannen',
      message: 'Halte dein Handy an den Sticker.',
    },
    disabled: {
      title: 'NFC ist aus',
      message: 'Schalte NFC in den Einstellungen deines Handys ein oder scanne den QR-Code.',
    },
    denied: {
      title: 'NFC ist nicht erlaubt',
      message:
        'Alcove braucht NFC, um einen Sticker per Berührung zu lesen. Dieses Handy lässt das nicht zu.',
    },
    unreadable: {
      title: 'Sticker nicht gelesen',
      message: 'Halte dein Handy einen Moment ruhig daran.',
    },
  },
  unknown: {
    title: 'Sticker nicht erkannt',
    message: 'Vielleicht wurde er ersetzt oder gehört nicht zu deinem Büro.',
  },
  checkedIn: {
    lockerTitle: 'Schließfach gebucht',
    untilTime: '{{name}} ist bis {{time}} für dich gebucht.',
    untilEndOfDay: '{{name}} ist den Rest des Tages für dich gebucht.',
  },
  early: {
    title: 'Du bist früh dran',
    canStart: 'Deine Buchung beginnt um {{time}}, aber {{name}} ist schon frei.',
    mustWait: '{{name}} ist ab {{start}} für dich gebucht. Einchecken kannst du ab {{time}}.',
    startNow: 'Jetzt beginnen',
    bookSeparately: 'Separat buchen',
  },
  free: {
    title: '{{name}} ist frei',
    untilEndOfDay: 'Buche jetzt für den Rest des Tages.',
    releasedRoom:
      'Deine Buchung wurde um {{time}} freigegeben. Buche erneut, dann bleiben Titel, Extras und Gäste erhalten.',
    releasedDesk: 'Deine Buchung wurde um {{time}} freigegeben, aber du kannst erneut buchen.',
    restOfDay: 'Für heute gibt es keine weiteren Buchungen.',
    untilNextBooking: 'Die nächste Buchung beginnt um {{time}}.',
    until: 'Bis {{time}}',
  },
  taken: {
    title: '{{name}} ist belegt',
    untilTime: 'Bis {{time}} von jemand anderem gebucht.',
    today: 'Heute von jemand anderem gebucht.',
  },
  bookedLater: {
    title: '{{name}} ist ab {{time}} gebucht',
    room: 'Bis dahin bleiben keine 15 Minuten für eine Buchung.',
    desk: 'Ein Platz wird bis zum Tagesende gebucht. Wähle daher einen anderen.',
  },
  findOther: {
    room: 'Freien Raum finden',
    desk: 'Freien Platz finden',
    locker: 'Schließfächer anzeigen',
  },
};
