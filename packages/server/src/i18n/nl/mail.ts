import type { Dutch } from '../languages';

export const mail: Dutch['mail'] = {
  codeSubject: '{{code}} is je Softpedal-code',
  codeFor: {
    signIn: 'Vul deze code in Softpedal in om in te loggen:',
    deletion:
      'Vul deze code op de webpagina in om je Softpedal-account voorgoed te verwijderen:',
  },
  codeTerms:
    'De code werkt één keer en is tien minuten geldig. Heb je er niet om gevraagd, dan kun je dit bericht negeren.',
  news: {
    cancelled: 'Afgelast: ‘{{title}}’',
    changed: 'Gewijzigd: ‘{{title}}’',
    placeGiven: 'Je hebt een plek: ‘{{title}}’',
    footer:
      'Dit komt per e-mail omdat Softpedal op je telefoon het nog niet heeft opgehaald. Open de app om de rit te bekijken en te antwoorden.\n\nDeze e-mails stopzetten:\n{{url}}',
  },
  stopPage: {
    askTitle: 'E-mails over ritten stopzetten?',
    ask: 'Softpedal mailt je als een rit wordt afgelast of verplaatst, of als er een plek vrijkomt, en je telefoon het bericht niet heeft opgehaald. Zonder deze e-mails hoor je het misschien pas als je de app weer opent.',
    confirm: 'Deze e-mails stopzetten',
    stoppedTitle: 'Deze e-mails staan uit',
    stopped:
      'Wil je ze weer krijgen, open dan in de app Instellingen en daarna ‘Meldingen’.',
  },
};
