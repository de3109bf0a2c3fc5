import type { Translations } from '../translations';

export const people: Translations['people'] = {
  searchLabel: 'Collega’s zoeken',
  colleagues: 'Collega’s',
  promptTitle: 'Zoek een collega',
  promptMessage: 'Typ een naam om te zien waar iemand vandaag werkt.',
  noResultsTitle: 'Niemand gevonden voor vandaag',
  noResultsMessage:
    'Controleer de spelling. Misschien heeft je collega vandaag geen bureau of ruimte geboekt.',
  moreResults: 'Er zijn meer resultaten. Typ meer van de naam.',
  locationHidden: 'Locatie verborgen',
  leftAt: 'vertrokken om {{time}}',
  showOnMap: 'Toon op kaart: {{name}}',
  invitation: {
    title: 'Laat collega’s je vinden',
    message:
      'Ze zien welk bureau of welke ruimte je vandaag hebt, en wanneer. Je kunt dit uitzetten bij Profiel.',
    action: 'Mijn locatie delen',
    done: 'Collega’s kunnen je nu vinden',
  },
};
