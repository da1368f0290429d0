export const links = {
  copy: 'Copy link',
  copied: 'Link copied',
  withdraw: 'Withdraw link',
  withdrawTitle: 'Withdraw this link?',
  isWithdrawn: 'The link no longer works.',
  ride: {
    title: 'Ride link',
    intro:
      'Anyone with the link sees the time, meeting point, notes and the route’s outline, but no riders. Once signed in they can answer for this ride, and no other.',
    send: 'Share link',
    message: '{{title}}, {{when}}: {{url}}',
    withdrawn:
      'It stops working for everyone. Guests who came in by it stay on the ride.',
  },
  followMe: {
    offer: 'Let someone follow me',
    detail: 'A live link that ends when you finish',
    title: 'Follow-me link',
    intro:
      'Anyone with the link sees your name, where you are outside your security zones and, on a route, when you should be back. They need no account. It ends when you finish.',
    send: 'Share link',
    message: 'I am out on my bike. You can follow me here: {{url}}',
    withdrawn: 'Nobody can follow you with it any more.',
  },
  calendar: {
    title: 'Calendar',
    detail: 'The rides you are going on, kept up to date',
    intro:
      'Your calendar follows moves and cancellations, though it may take hours to look. Keep the link to yourself: it shows when and where you ride.',
    send: 'Add to calendar',
    noApp:
      'No app took the link. Copy it, and add it by URL on your calendar’s website.',
    withdrawn: 'Calendars that use it get no more updates.',
  },
  guest: {
    title: 'Ride invite',
    note: 'The ride’s riders will see your name and photo.',
    open: 'See the ride and answer',
    deadTitle: 'This link does not work',
    dead: 'It may be cut short or withdrawn. Ask whoever sent it for a new one.',
  },
};
