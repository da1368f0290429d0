export const errorPage = {
  unknownTitle: 'This link does not work',
  unknown:
    'It may be cut short, or it was withdrawn. Check that you opened the whole link, or ask whoever sent it for a new one.',
  unavailableTitle: 'This page cannot be shown right now',
  unavailable: 'The server has a problem. Try again in a moment.',
};
