import type { Dutch } from '../languages';

export const accountPage: Dutch['accountPage'] = {
  title: 'Je Softpedal-account verwijderen',
  inApp:
    'Open in de app Instellingen vanaf Home en kies ‘Mijn account verwijderen’. Dit gaat meteen in en kan niet ongedaan worden gemaakt. Wil je een kopie, kies dan eerst ‘Mijn gegevens exporteren’.',
  removedTitle: 'Wat wordt verwijderd',
  removed:
    'Je profiel, e-mailadres, passkeys, instellingen, tracks, soloritten, niet-openbare routes, privézones, noodcontacten, berichten, posts, foto’s en spraakmemo’s.',
  keptTitle: 'Wat blijft',
  kept: 'Routes die je hebt gepubliceerd, en ritten waar anderen aan meedoen met hun routes, blijven voor hen bestaan zonder je naam. Je notities over stops ook. Een rit die je hebt aangekondigd en waar niemand aan meedoet, wordt afgelast en na 90 dagen gewist. Een Plus-abonnement loopt door tot je het opzegt in je appstore.',
  noAppTitle: 'Heb je de app niet meer?',
  email: 'Het e-mailadres waarmee je inlogt',
  sendCode: 'Stuur me een code',
  code: 'De code van zes cijfers die we naar {{email}} hebben gestuurd',
  confirm: 'Mijn account definitief verwijderen',
  sosTitle: 'Je SOS staat nog aan',
  sos: 'Er is nog niets verwijderd. Als je je account verwijdert, stopt je SOS zonder dat iemand hoort dat alles oké is, en werken de links van je contacten niet meer. Sluit deze pagina om het aan te laten.',
  deleted: 'Er is geen account meer voor {{email}}.',
  problem: {
    email: 'Dat is geen e-mailadres.',
    code: 'Die code is onjuist of verlopen.',
    tooManyTries: 'Te veel pogingen. Probeer het later opnieuw.',
    mail: 'De e-mail kon niet worden verstuurd. Probeer het zo opnieuw.',
  },
  help: 'Hulp nodig? Mail naar',
};
