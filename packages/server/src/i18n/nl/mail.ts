import type { Dutch } from '../languages';

export const mail: Dutch['mail'] = {
  codeSubject: '{{code}} is je Softpedal-code',
  codeBody:
    'Vul deze code in Softpedal in om in te loggen:\n\n{{code}}\n\nDe code werkt één keer en is tien minuten geldig. Heb je er niet om gevraagd, dan kun je dit bericht negeren.',
};
