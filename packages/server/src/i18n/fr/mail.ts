import type { French } from '../languages';

export const mail: French['mail'] = {
  codeSubject: '{{code}} est votre code Softpedal',
  codeBody:
    'Saisissez ce code dans Softpedal pour vous connecter\u00a0:\n\n{{code}}\n\nIl ne sert qu’une fois et reste valable dix minutes. Si vous ne l’avez pas demandé, ignorez ce message.',
};
