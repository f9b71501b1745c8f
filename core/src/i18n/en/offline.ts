export const offline = {
  banner: 'You are offline. Showing what is saved on this device.',
  notSavedTitle: 'You are offline',
  notSavedMessage: 'This is not saved on this device yet. It opens when the connection returns.',
  waiting: 'Waiting to send',
  sending: 'Sending',
  refused: 'Not sent',
  discard: 'Discard',
  discardTitle: 'Discard this unsent work?',
  discardMessage: 'Its text and photos will be deleted from this device.',
};
