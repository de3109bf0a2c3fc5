export const navigation = {
  tabs: {
    index: 'Home',
    map: 'Map',
    scan: 'Scan',
    people: 'People',
    settings: 'Settings',
  },
  chooseBuilding: 'Choose a building',
  switchBuilding: '{{name}}, switch building',
  searchSpaces: 'Search spaces',
};
