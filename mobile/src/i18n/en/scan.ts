export const scan = {
  title: 'Scan a sticker',
  search: 'Search for a space',
  scanAgain: 'Scan another sticker',
  notNow: 'Not now',
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
  openSettings: 'Open settings',
  failed: 'That didn’t work',
  offline: 'Checking in needs a connection. Try again once you’re back online.',
  stayCheckedIn: 'Stay checked in',
  keepLocker: 'Keep locker',
  lockerLimit: 'You’ve already booked a locker today. It’s one per person per day.',
  camera: {
    allow: 'Allow camera',
    denied: {
      title: 'Camera access is off',
      message:
        'Alcove needs the camera to read the QR sticker on a desk or room. It takes no pictures while scanning.',
    },
    failed: {
      title: 'The camera didn’t start',
      message: 'Another app may be using it.',
    },
  },
  nfc: {
    action: 'Tap NFC sticker',
    reading: {
      title: 'Ready to scan',
      message: 'Hold your phone against the sticker.',
    },
    disabled: {
      title: 'NFC is off',
      message: 'Turn it on in your phone’s settings, or scan the QR code instead.',
    },
    denied: {
      title: 'NFC isn’t allowed',
      message: 'Alcove needs NFC to read a sticker by touch, and this phone doesn’t allow it.',
    },
    unreadable: {
      title: 'Couldn’t read the sticker',
      message: 'Hold your phone still against it for a moment.',
    },
  },
  unknown: {
    title: 'Sticker not recognised',
    message: 'It may have been replaced, or it isn’t from your office.',
  },
  checkedIn: {
    lockerTitle: 'Locker booked',
    untilTime: '{{name}} is yours until {{time}}.',
    untilEndOfDay: '{{name}} is yours until the end of the day.',
  },
  early: {
    title: 'You’re early',
    canStart: 'Your booking starts at {{time}}, but {{name}} is free already.',
    mustWait: '{{name}} is yours from {{start}}. Check-in opens at {{time}}.',
    startNow: 'Start now',
    bookSeparately: 'Make a separate booking',
  },
  free: {
    title: '{{name}} is free',
    untilEndOfDay: 'Book it now and it’s yours until the end of the day.',
    releasedRoom: 'Your booking was released at {{time}}. Book again to keep its title, extras and visitors.',
    releasedDesk: 'Your booking was released at {{time}}, but you can book it again.',
    restOfDay: 'Nobody has booked it for the rest of the day.',
    untilNextBooking: 'The next booking starts at {{time}}.',
    until: 'Until {{time}}',
  },
  taken: {
    title: '{{name}} is taken',
    untilTime: 'Someone else has booked it until {{time}}.',
    today: 'Someone else has booked it today.',
  },
  bookedLater: {
    title: '{{name}} is booked from {{time}}',
    room: 'That leaves less than the 15 minutes a booking needs.',
    desk: 'A desk booking runs until the end of the day, so pick another desk.',
  },
  findOther: {
    room: 'Find a free room',
    desk: 'Find a free desk',
    locker: 'Show lockers',
  },
};
