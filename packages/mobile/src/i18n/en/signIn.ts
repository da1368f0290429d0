export const signIn = {
  appName: 'Softpedal',
  tagline: 'Plan the ride, find the café, drop nobody.',
  email: 'E-mail',
  emailHint: 'We send you a code. There is no password.',
  sendCode: 'Send code',
  terms:
    'By signing in you agree to post nothing abusive or unlawful. Such content is removed.',
  expired: 'Your sign-in has run out. Sign in again and nothing is lost.',
  otherAccount: {
    title: 'Sign in to another account?',
    message:
      'This phone still holds uploads for {{email}}. They are lost if another account signs in.',
    confirm: 'Continue',
  },
  codeTitle: 'Check your e-mail',
  codeSentTo:
    'We sent a six-digit code to {{email}}. It works for ten minutes.',
  code: 'Code',
  signIn: 'Sign in',
  sendAgain: 'Send a new code',
  sentAgain: 'A new code is on its way.',
  profileTitle: 'Set up your profile',
  profileIntro: 'This is how other riders will know you.',
  displayName: 'Display name',
  addPhoto: 'Add a photo',
  changePhoto: 'Change photo',
  units: 'Units',
  km: 'Kilometres',
  mi: 'Miles',
  continue: 'Continue',
};
