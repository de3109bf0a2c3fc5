export const appStatus = {
  offline: 'Offline, read only',
  updatedAt: 'Updated {{time}}',
  notFoundTitle: 'There’s nothing here',
  notFoundMessage: 'This link may be out of date.',
  goHome: 'Go to Home',
};
