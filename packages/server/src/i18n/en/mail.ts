export const mail = {
  codeSubject: '{{code}} is your Softpedal code',
  codeBody:
    'Enter this code in Softpedal to sign in:\n\n{{code}}\n\nIt works once, for ten minutes. If you did not ask for it, you can ignore this message.',
};
