import type { Translations } from '../translations';

export const navigation: Translations['navigation'] = {
  tabs: {
    index: 'Start',
    map: 'Kaart',
    scan: 'Scannen',
    people: 'Mensen',
    settings: 'Profiel',
  },
  chooseBuilding: 'Kies een gebouw',
  switchBuilding: '{{name}}, ander gebouw kiezen',
  searchSpaces: 'Plekken zoeken',
};
