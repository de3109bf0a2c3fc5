import type { Translations } from '../translations';

export const spaceManagement: Translations['spaceManagement'] = {
  retired: 'Bei einem Import stillgelegt. Nur ein neuer Import macht das rückgängig.',
  close: {
    action: 'Für Buchungen sperren',
    title: '{{name}} sperren?',
    message:
      'Alle laufenden und künftigen Buchungen werden storniert und die Betroffenen benachrichtigt. Bis du die Sperre aufhebst, kann niemand buchen.',
    confirm: 'Ja, sperren',
    keep: 'Nicht sperren',
    done: '{{name}} ist gesperrt',
  },
  reopen: {
    action: 'Sperre aufheben',
    done: '{{name}} ist wieder buchbar',
  },
  cancelBooking: {
    action: 'Buchung {{time}} stornieren',
    message:
      'Wer {{time}} gebucht hat, wird benachrichtigt. Extras und erwartete Gäste werden ebenfalls storniert.',
  },
};
