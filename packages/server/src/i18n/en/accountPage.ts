export const accountPage = {
  title: 'Delete your Softpedal account',
  inApp:
    'In the app, open Settings from Home and choose “Delete my account”. It takes effect at once and cannot be undone. To keep a copy, choose “Export my data” first.',
  removedTitle: 'What is removed',
  removed:
    'Your profile, e-mail address, passkeys, settings, tracks, solo rides, routes that are not public, security zones, emergency contacts, messages, posts, photos and voice notes.',
  keptTitle: 'What stays',
  kept: 'Routes that you published, and rides that others joined along with their routes, stay for those riders without your name. So do your notes on stops. A ride that you announced and nobody joined is cancelled, and erased after 90 days. A Plus subscription runs until you cancel it in your app store.',
  noAppTitle: 'No longer have the app?',
  email: 'The e-mail address that you sign in with',
  sendCode: 'Send me a code',
  code: 'The six-digit code that we sent to {{email}}',
  confirm: 'Delete my account for good',
  sosTitle: 'Your SOS is still on',
  sos: 'Nothing is deleted yet. Deleting your account ends your SOS without telling anyone that you are OK, and your contacts’ links stop working. To keep it on, close this page.',
  deleted: 'There is no longer an account for {{email}}.',
  problem: {
    email: 'That is not an e-mail address.',
    code: 'That code is wrong or has expired.',
    tooManyTries: 'Too many tries. Try again later.',
    mail: 'The e-mail could not be sent. Try again shortly.',
  },
  help: 'For help, write to',
};
