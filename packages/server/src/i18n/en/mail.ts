export const mail = {
  codeSubject: '{{code}} is your Softpedal code',
  codeFor: {
    signIn: 'Enter this code in Softpedal to sign in:',
    deletion:
      'Enter this code on the web page to delete your Softpedal account for good:',
  },
  codeTerms:
    'It works once, for ten minutes. If you did not ask for it, you can ignore this message.',
  news: {
    cancelled: 'Cancelled: “{{title}}”',
    changed: 'Changed: “{{title}}”',
    placeGiven: 'You have a place: “{{title}}”',
    footer:
      'This came by e-mail because Softpedal on your phone has not picked it up. Open the app to see the ride and to answer.\n\nTo stop such e-mails:\n{{url}}',
  },
  stopPage: {
    askTitle: 'Stop e-mails about rides?',
    ask: 'Softpedal e-mails you when a ride is cancelled or moved, or a place comes free, and your phone has not picked up the news. Without these, you may only find out when you next open the app.',
    confirm: 'Stop these e-mails',
    stoppedTitle: 'These e-mails are off',
    stopped:
      'To get them again, open Settings and then Notifications in the app.',
  },
};
