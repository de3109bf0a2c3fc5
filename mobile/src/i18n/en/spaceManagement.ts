export const spaceManagement = {
  retired: 'An import retired this space, and only a new import can bring it back.',
  close: {
    action: 'Close this space',
    title: 'Close {{name}}?',
    message:
      'All its current and future bookings are cancelled, and the people who made them are told. Nobody can book it until you reopen it.',
    confirm: 'Yes, close it',
    keep: 'Keep it open',
    done: '{{name}} is closed',
  },
  reopen: {
    action: 'Reopen this space',
    done: '{{name}} is open again',
  },
  cancelBooking: {
    action: 'Cancel booking {{time}}',
    message: 'The person who booked {{time}} is told. Any extras and expected visitors are cancelled too.',
  },
};
