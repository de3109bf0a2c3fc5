import type { Translations } from '../translations';

export const navigation: Translations['navigation'] = {
  tabs: {
    index: 'Start',
    map: 'Kaart',
    scan: 'Scannen',
    people: 'Mensen',
    settings: 'Instellingen',
  },
  chooseBuilding: 'Kies een gebouw',
  switchBuilding: '{{name}}, ander gebouw kiezen',
  searchSpaces: 'Plekken zoeken',
};
