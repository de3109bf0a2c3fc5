export const discard = {
  title: 'Discard your changes?',
  message: 'What you entered hasn’t been saved.',
  confirm: 'Discard',
  keep: 'Keep editing',
};
