export const invitePage = {
  title: 'Join {{name}}',
  members_one: '{{count, number}} rider',
  members_other: '{{count, number}} riders',
  open: 'Open in Softpedal',
  noAppTitle: 'No app yet?',
  noApp:
    'Install Softpedal on your phone and sign in. Then open this link again, or enter this code under Groups:',
  expires: 'This invite works until {{date, datetime}}.',
  expiredTitle: 'This invite has expired',
  expired:
    'An invite lasts 14 days. Ask one of the group’s admins for a new link.',
  unknownTitle: 'This invite does not work',
  unknown:
    'The link may be cut short, or an admin has replaced it. Ask whoever invited you for a new one.',
};
