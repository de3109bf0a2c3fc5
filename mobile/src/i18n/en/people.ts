export const people = {
  searchLabel: 'Search colleagues',
  colleagues: 'Colleagues',
  promptTitle: 'Find a colleague',
  promptMessage: 'Type a name to see where they’re working today.',
  noResultsTitle: 'Nobody found for today',
  noResultsMessage: 'Check the spelling. Or perhaps they have no desk or room booked today.',
  moreResults: 'More colleagues match. Type more of the name.',
  locationHidden: 'Location hidden',
  leftAt: 'left at {{time}}',
  showOnMap: 'Show on map: {{name}}',
  invitation: {
    title: 'Let colleagues find you',
    message: 'They’ll see which desk or room you have today, and when. You can turn this off in Settings.',
    action: 'Share my location',
    done: 'Colleagues can now find you',
  },
};
