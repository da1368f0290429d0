import type { Dutch } from '../languages';

export const privacyPage: Dutch['privacyPage'] = {
  title: 'Privacy',
  operator: {
    title: 'Wie je gegevens heeft',
    text: 'Softpedal bewaart je gegevens op deze server en gebruikt ze alleen om de app te laten werken. Er zijn geen advertenties en geen gebruiksanalyse. Wie de server beheert, kan alles lezen wat is opgeslagen, ook privézones en directe berichten: niets is end-to-end versleuteld.',
  },
  stored: {
    title: 'Wat wordt opgeslagen',
    text: 'Je account: e-mailadres, naam, foto, taal, tijdzone, instellingen, doelen, logins met hun token voor meldingen, passkeys, gekoppelde sensoren, je abonnement met aankoopbewijs, en je telefoonnummer als je dat invult.\n\nJe fietsen: ritten en je antwoorden daarop, routes, bewaarde stops, notities over stops, SOS-meldingen, en tracks met locatie, tijd, snelheid, hoogte en vermogen. Ook je privézones en de locaties daarbinnen worden opgeslagen. Wat je van een track afknipt en stukken per auto of trein blijven tot je de track verwijdert. Van een geïmporteerd bestand blijft alleen de rit of route.\n\nAndere mensen: je groepen, wie je volgt en blokkeert, berichten, posts, foto’s, spraakmemo’s en wat je meldt, en de namen en nummers van je noodcontacten. Foto’s verliezen hun metadata.',
  },
  positions: {
    title: 'Wie ziet waar je bent',
    text: 'Je locatie wordt alleen vastgelegd op een rit die je hebt gestart, en tijdens een SOS. Wie meefietst, ziet die zoals je instellingen toestaan. Een nieuw account deelt met iedereen op de rit, en iedereen met een account kan meedoen aan een openbare rit. In je privézones ziet geen andere fietser je locatie.\n\nEen track is alleen van jou tot je hem met een groep deelt. Je groepen zien je weekafstand, en je kunt de leiders van een rit je telefoonnummer en noodcontact laten zien. Zoeken in de buurt stuurt je locatie naar de server, die haar niet bewaart.',
  },
  shared: {
    title: 'Wat anderen zien',
    text: 'Fietsers kunnen je naam en foto vinden en je schrijven, maar zien nooit je e-mailadres. Ritten, routes, berichten en posts zijn zichtbaar voor wie jij kiest. Je kunt iedereen blokkeren of melden. Een foto die je met de meefietsers van een rit deelt, ziet iedereen die meereed.',
  },
  links: {
    title: 'Links zonder account',
    text: 'Iedereen die zo’n link heeft, kan hem openen. Een SOS-link en een volglink tonen je naam en, buiten je zones, je locatie. Een volglink zegt ook wanneer je terug zou moeten zijn. De link van een rit toont het plan en geen fietsers, en de uitnodiging van een groep de naam, beschrijving en grootte. Je agendalink noemt de ritten waar je aan meedoet, en die van de laatste 90 dagen, met hun verzamelpunt. Je kunt je links intrekken, en een SOS-link stopt 24 uur na de rit, of als je het contact verwijdert.',
  },
  thirdParties: {
    title: 'Wie nog meer gegevens krijgt',
    text: 'De mailprovider van de serverbeheerder bezorgt inlogcodes, berichten over gewijzigde ritten, misbruikmeldingen en supportberichten. Google tekent de kaart in de app en krijgt daardoor je IP-adres en het getoonde gebied. Op Android leest software van Google ook QR-codes. Beide kunnen gebruiksgegevens naar Google sturen. Aankopen lopen via je appstore. Deze webpagina’s plaatsen geen cookies.',
  },
  phone: {
    title: 'Op je telefoon',
    text: 'De app bewaart kopieën voor offline gebruik, wat nog geüpload moet worden, en een kort foutenlogboek dat alleen wordt verstuurd als je het bij een supportbericht voegt. Daarin staat wat er wanneer misging, zonder locaties of berichten. Een supportbericht gaat per e-mail naar de serverbeheerder, met je adres, accountnummer, abonnement en taal.',
  },
  kept: {
    title: 'Hoe lang het blijft',
    text: 'Je gegevens blijven tot je ze of je account verwijdert. Het plan van een verwijderde rit die anderen gereden kunnen hebben blijft 90 dagen, of zolang iemand er een track van heeft. Een verwijderde route blijft zolang een rit die gebruikt. Meldingen van de app blijven ongeveer een week, en een login 180 dagen na het laatste gebruik. Tegen misbruik blijven gecodeerde vormen van IP- en e-mailadressen ongeveer een dag bewaard. Het logboek van de server bevat geen namen, adressen of locaties. Een misbruikmelding bewaart een kopie van de gemelde tekst tot ze is afgehandeld, en gaat per e-mail naar de serverbeheerder. Diens back-ups kunnen nog bevatten wat je hebt verwijderd.',
  },
  choices: {
    title: 'Jouw keuzes',
    text: 'In de Instellingen van de app kun je je gegevens en het delen wijzigen, je gegevens exporteren en je account verwijderen. Na het verwijderen blijven gepubliceerde routes, notities over stops, ritten waar anderen aan meedoen en je misbruikmeldingen bestaan zonder je naam. Ook blijft een gecodeerd nummer van het account, waardoor je telefoons weten dat het weg is.',
  },
  contact: 'Vragen over je gegevens? Mail naar',
};
