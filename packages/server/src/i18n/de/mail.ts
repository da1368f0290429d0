import type { German } from '../languages';

export const mail: German['mail'] = {
  codeSubject: '{{code}} ist dein Softpedal-Code',
  codeBody:
    'Gib diesen Code in Softpedal ein, um dich anzumelden:\n\n{{code}}\n\nEr gilt einmal und zehn Minuten lang. Wenn du ihn nicht angefordert hast, kannst du diese Nachricht ignorieren.',
};
