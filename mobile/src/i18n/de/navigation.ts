import type { Translations } from '../translations';

export const navigation: Translations['navigation'] = {
  tabs: {
    index: 'Start',
    map: 'Karte',
    scan: 'Scannen',
    people: 'Personen',
    settings: 'Profil',
  },
  chooseBuilding: 'Gebäude wählen',
  switchBuilding: '{{name}}, Gebäude wechseln',
  searchSpaces: 'Raum oder Platz suchen',
};
