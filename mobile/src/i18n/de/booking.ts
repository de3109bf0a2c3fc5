import type { Translations } from '../translations';

export const booking: Translations['booking'] = {
  title: 'Buchung',
  status: {
    reserved: 'Reserviert',
    checkedIn: 'Eingecheckt',
    checkedOut: 'Beendet',
    cancelled: 'Storniert',
    released: 'Freigegeben',
  },
  from: 'Ab {{time}}',
  arriving: 'Ankunft um {{time}}',
  form: {
    title: 'Titel',
    titlePlaceholder: 'Optional, nur für dich sichtbar',
    fromTime: 'Ab Uhrzeit',
    arrival: 'Ankunft',
    endsNextDay: 'Endet am nächsten Tag.',
    endBeforeStart: 'Das Ende muss nach dem Beginn liegen.',
    taken: 'In dieser Zeit ganz oder teilweise schon gebucht.',
    zone: 'Angezeigt in {{zone}}.',
    submit: 'Jetzt buchen',
  },
  confirm: {
    title: 'Buchung bestätigen',
    submit: 'Bestätigen',
    submitAndCheckIn: 'Buchen und einchecken',
    submitWithoutCheckIn: 'Ohne Check-in buchen',
    checkInRule: 'Ohne Check-in wird die Buchung nach 15 Minuten freigegeben.',
    secondDesk:
      'Du hast an diesem Tag schon {{name}}. Mit dieser Buchung kommt ein weiterer Schreibtisch dazu.',
    saved: '{{name}} ist gebucht',
    savedAndCheckedIn: '{{name}} ist gebucht und du bist eingecheckt',
  },
  edit: {
    title: 'Buchung ändern',
    saved: 'Buchung geändert',
  },
  cancel: {
    action: 'Buchung stornieren',
    title: 'Diese Buchung stornieren?',
    message: '{{name}} wird für andere frei.',
    confirm: 'Ja, stornieren',
    keep: 'Buchung behalten',
    done: 'Buchung storniert',
  },
  checkIn: {
    action: 'Einchecken',
    done: 'Du bist eingecheckt',
  },
  checkOut: {
    action: 'Auschecken',
    title: 'Aus {{name}} auschecken?',
    message: 'Deine Buchung endet jetzt und andere können diesen Platz buchen.',
    confirm: 'Jetzt auschecken',
    done: 'Du bist ausgecheckt',
  },
  returnLocker: {
    action: 'Schließfach zurückgeben',
    title: '{{name}} zurückgeben?',
    message: 'Leere es vorher. Du kannst heute kein weiteres Schließfach buchen.',
    confirm: 'Jetzt zurückgeben',
    done: 'Schließfach zurückgegeben',
  },
  extend: {
    action: '15 Min. länger',
    done: 'Um 15 Minuten verlängert',
  },
  runningLate: {
    action: 'Ich komme später',
    message: 'Verschiebe deine Buchung, damit sie nicht freigegeben wird.',
    arrival: 'Ankunft um {{time}}',
    option: '{{duration}} später',
  },
  bookAgain: 'Erneut buchen',
  hint: {
    checkInOpens: 'Check-in ab {{time}}',
    checkInBy: 'Check-in bis {{time}}',
    released: 'Um {{time}} freigegeben, weil niemand eingecheckt hat',
  },
  countdown: {
    upNext: 'Als Nächstes',
    startsIn: 'in {{duration}}',
    endsIn: 'noch {{duration}}',
    releasedIn: 'noch {{duration}} für den Check-in',
  },
};
