import type { Translations } from '../translations';

export const people: Translations['people'] = {
  searchLabel: 'Nach Namen suchen',
  colleagues: 'Kollegen',
  promptTitle: 'Wer sitzt heute wo?',
  promptMessage: 'Gib einen Namen ein, um zu sehen, wo die Person heute arbeitet.',
  noResultsTitle: 'Für heute niemanden gefunden',
  noResultsMessage: 'Prüfe die Schreibweise. Vielleicht hat die Person heute keinen Platz oder Raum gebucht.',
  moreResults: 'Es gibt weitere Treffer. Gib mehr vom Namen ein.',
  locationHidden: 'Standort verborgen',
  leftAt: 'um {{time}} gegangen',
  showOnMap: 'Auf Karte zeigen: {{name}}',
  invitation: {
    title: 'Lass dich finden',
    message:
      'Andere sehen, welchen Platz oder Raum du heute hast und wann. Du kannst das im Profil ausschalten.',
    action: 'Standort teilen',
    done: 'Andere können dich jetzt finden',
  },
};
