import type { Translations } from '../translations';

export const scan: Translations['scan'] = {
  title: 'Scan een sticker',
  search: 'Zoek een plek',
  scanAgain: 'Scan een andere sticker',
  notNow: 'Niet nu',
  torchOn: 'Zaklamp aanzetten',
  torchOff: 'Zaklamp uitzetten',
  openSettings: 'Instellingen openen',
  failed: 'Dat is niet gelukt',
  offline: 'Inchecken kan alleen met verbinding. Probeer het opnieuw als je weer online bent.',
  stayCheckedIn: 'Ingecheckt blijven',
  keepLocker: 'Kluisje houden',
  lockerLimit: 'Je hebt vandaag al een kluisje geboekt. Je kunt er één per dag boeken.',
  camera: {
    allow: 'Camera toestaan',
    denied: {
      title: 'Geen toegang tot de camera',
      message:
        'Alcove heeft de camera nodig om de QR-sticker op een bureau of ruimte te lezen. Bij het scannen worden geen foto’s gemaakt.',
    },
    failed: {
      title: 'De camera start niet',
      message: 'Misschien gebruikt een andere app de camera.',
    },
  },
  nfc: {
    action: 'NFC-sticker lezen',
    reading: {
      title: 'Klaar om te scannen',
      message: 'Houd je telefoon tegen de sticker.',
    },
    disabled: {
      title: 'NFC staat uit',
      message: 'Zet NFC aan in de instellingen van je telefoon, of scan de QR-code.',
    },
    denied: {
      title: 'NFC is niet toegestaan',
      message:
        'Alcove heeft NFC nodig om een sticker contactloos te lezen, en deze telefoon staat dat niet toe.',
    },
    unreadable: {
      title: 'Sticker niet gelezen',
      message: 'Houd je telefoon er even stil tegenaan.',
    },
  },
  unknown: {
    title: 'Sticker niet herkend',
    message: 'Misschien is hij vervangen, of hoort hij niet bij jouw kantoor.',
  },
  checkedIn: {
    lockerTitle: 'Kluisje geboekt',
    untilTime: '{{name}} is van jou tot {{time}}.',
    untilEndOfDay: '{{name}} is de rest van de dag van jou.',
  },
  early: {
    title: 'Je bent vroeg',
    canStart: 'Je boeking begint om {{time}}, maar {{name}} is nu al vrij.',
    mustWait: '{{name}} is vanaf {{start}} van jou. Inchecken kan vanaf {{time}}.',
    startNow: 'Nu beginnen',
    bookSeparately: 'Apart boeken',
  },
  free: {
    title: '{{name}} is vrij',
    untilEndOfDay: 'Boek nu voor de rest van de dag.',
    releasedRoom:
      'Je boeking is om {{time}} vrijgegeven. Boek opnieuw, dan blijven je titel, extra’s en bezoekers behouden.',
    releasedDesk: 'Je boeking is om {{time}} vrijgegeven, maar je kunt opnieuw boeken.',
    restOfDay: 'Er zijn vandaag verder geen boekingen.',
    untilNextBooking: 'De volgende boeking begint om {{time}}.',
    until: 'Tot {{time}}',
  },
  taken: {
    title: '{{name}} is bezet',
    untilTime: 'Geboekt door iemand anders tot {{time}}.',
    today: 'Vandaag geboekt door iemand anders.',
  },
  bookedLater: {
    title: '{{name}} is vanaf {{time}} geboekt',
    room: 'Tot die tijd past er geen boeking van minstens 15 minuten.',
    desk: 'Een bureau boek je tot het einde van de dag, dus kies een ander bureau.',
  },
  findOther: {
    room: 'Zoek een vrije ruimte',
    desk: 'Zoek een vrij bureau',
    locker: 'Kluisjes bekijken',
  },
};
