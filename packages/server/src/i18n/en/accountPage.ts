export const accountPage = {
  title: 'Delete your Softpedal account',
  inApp:
    'In the app, open Settings from Home and choose “Delete my account”. It takes effect at once and cannot be undone. To keep a copy, choose “Export my data” first.',
  removedTitle: 'What is removed',
  removed:
    'Your profile, e-mail address, passkeys, settings, tracks, solo rides, private routes, security zones, emergency contacts, messages, posts, photos and voice notes.',
  keptTitle: 'What stays',
  kept: 'Routes that you published, and rides that others joined along with their routes, stay for those riders without your name. A Plus subscription runs until you cancel it in your app store.',
  noAppTitle: 'No longer have the app?',
  noApp:
    'Write to us from the address that you sign in with, and we will delete the account for you.',
  write: 'Ask by e-mail',
  mailSubject: 'Delete my Softpedal account',
};
