import type { French } from '../languages';

export const mail: French['mail'] = {
  codeSubject: '{{code}} est votre code Softpedal',
  codeFor: {
    signIn: 'Saisissez ce code dans Softpedal pour vous connecter\u00a0:',
    deletion:
      'Saisissez ce code sur la page web pour supprimer définitivement votre compte Softpedal\u00a0:',
  },
  codeTerms:
    'Il ne sert qu’une fois et reste valable dix minutes. Si vous ne l’avez pas demandé, ignorez ce message.',
  news: {
    cancelled: 'Annulée\u00a0: «\u00a0{{title}}\u00a0»',
    changed: 'Modifiée\u00a0: «\u00a0{{title}}\u00a0»',
    placeGiven: 'Vous avez une place\u00a0: «\u00a0{{title}}\u00a0»',
    footer:
      'Vous recevez cet e-mail parce que Softpedal n’a pas reçu l’information sur votre téléphone. Ouvrez l’application pour voir la sortie et répondre.\n\nPour ne plus recevoir ces e-mails\u00a0:\n{{url}}',
  },
  stopPage: {
    askTitle: 'Ne plus recevoir d’e-mails sur les sorties\u00a0?',
    ask: 'Softpedal vous écrit quand une sortie est annulée ou déplacée, ou qu’une place se libère, et que votre téléphone n’a pas reçu l’information. Sans ces e-mails, vous ne l’apprendrez peut-être qu’en rouvrant l’application.',
    confirm: 'Ne plus recevoir ces e-mails',
    stoppedTitle: 'Ces e-mails sont désactivés',
    stopped:
      'Pour les recevoir à nouveau, ouvrez les réglages de l’application, puis «\u00a0Notifications\u00a0».',
  },
};
