import type { French } from '../languages';

export const privacyPage: French['privacyPage'] = {
  title: 'Confidentialité',
  operator: {
    title: 'Qui détient vos données',
    text: 'Softpedal conserve vos données sur ce serveur et ne s’en sert que pour faire fonctionner l’application. Il n’y a ni publicité ni mesure d’audience. L’exploitant du serveur peut lire tout ce qui est enregistré, y compris les zones protégées et les messages privés\u00a0: rien n’est chiffré de bout en bout.',
  },
  stored: {
    title: 'Ce qui est enregistré',
    text: 'Votre compte\u00a0: adresse e-mail, nom, photo, langue, fuseau horaire, réglages, objectifs, connexions et leurs jetons de notification, clés d’accès, capteurs associés, votre forfait avec son reçu, et votre numéro si vous l’ajoutez.\n\nVotre pratique\u00a0: les sorties et vos réponses, parcours, haltes enregistrées, notes sur les haltes, alertes SOS, et traces avec position, heure, vitesse, altitude et puissance. Vos zones protégées et les positions qui s’y trouvent sont aussi enregistrées. Ce que vous coupez d’une trace et les trajets en voiture ou en train restent jusqu’à la suppression de la trace. D’un fichier importé, seuls la sortie ou le parcours sont gardés.\n\nLes autres\u00a0: vos groupes, les personnes que vous suivez ou bloquez, vos messages, publications, photos, notes vocales et signalements, et les noms et numéros de vos contacts d’urgence. Les photos perdent leurs métadonnées.',
  },
  positions: {
    title: 'Qui voit où vous êtes',
    text: 'Votre position n’est enregistrée que pendant une sortie que vous avez démarrée, et pendant un SOS. Les participants la voient selon vos réglages. Un nouveau compte partage avec tous les participants, et toute personne ayant un compte peut rejoindre une sortie publique. Dans vos zones protégées, aucun autre cycliste ne voit votre position.\n\nUne trace n’est qu’à vous tant que vous ne la partagez pas avec un groupe. Vos groupes voient votre distance de la semaine, et vous pouvez montrer votre numéro et votre contact d’urgence aux responsables d’une sortie. Une recherche à proximité envoie votre position au serveur, qui ne la garde pas.',
  },
  shared: {
    title: 'Ce que voient les autres',
    text: 'Les cyclistes peuvent trouver votre nom et votre photo et vous écrire, mais ne voient jamais votre adresse e-mail. Les sorties, parcours, messages et publications sont vus par ceux que vous choisissez. Vous pouvez bloquer ou signaler n’importe qui. Une photo partagée avec les participants d’une sortie est visible de tous ceux qui l’ont faite.',
  },
  links: {
    title: 'Les liens sans compte',
    text: 'Quiconque a un tel lien peut l’ouvrir. Un lien SOS et un lien de suivi montrent votre nom et, hors de vos zones, votre position. Un lien de suivi indique aussi votre retour prévu. Le lien d’une sortie montre son programme et aucun participant, et l’invitation d’un groupe son nom, sa description et sa taille. Votre lien de calendrier liste les sorties auxquelles vous participez, et celles des 90 derniers jours, avec leur lieu de rendez-vous. Vous pouvez retirer vos liens, et un lien SOS prend fin 24 heures après la sortie, ou quand vous supprimez son contact.',
  },
  thirdParties: {
    title: 'Qui d’autre reçoit des données',
    text: 'Le service de messagerie de l’exploitant achemine les codes de connexion, les avis de changement de sortie, les signalements et les messages à l’assistance. Google dessine la carte de l’application, et reçoit donc votre adresse IP et la zone affichée. Sur Android, un logiciel de Google lit aussi les codes QR. Les deux peuvent envoyer des données d’usage à Google. Les achats passent par votre boutique d’applications. Ces pages ne déposent aucun cookie.',
  },
  phone: {
    title: 'Sur votre téléphone',
    text: 'L’application garde des copies pour l’usage hors ligne, ce qui reste à envoyer, et un court journal d’erreurs, transmis seulement si vous le joignez à un message à l’assistance. Il dit ce qui a échoué et quand, sans positions ni messages. Un message à l’assistance parvient à l’exploitant par e-mail, avec votre adresse, numéro de compte, forfait et langue.',
  },
  kept: {
    title: 'Durée de conservation',
    text: 'Vos données restent jusqu’à leur suppression ou celle de votre compte. Le programme d’une sortie supprimée que d’autres ont pu faire reste 90 jours, ou tant que quelqu’un en a une trace. Un parcours supprimé reste tant qu’une sortie l’utilise. Les notifications sont gardées environ une semaine, et une connexion 180 jours après son dernier usage. Contre les abus, des formes codées des adresses IP et e-mail sont gardées environ un jour. Le journal du serveur ne contient ni noms, ni adresses, ni positions. Un signalement garde une copie du texte signalé jusqu’à sa clôture, et l’exploitant le reçoit par e-mail. Ses sauvegardes peuvent encore contenir ce que vous avez supprimé.',
  },
  choices: {
    title: 'Vos choix',
    text: 'Dans les Réglages de l’application, vous pouvez modifier vos informations et votre partage, exporter vos données et supprimer votre compte. Après sa suppression, vos parcours publiés, vos notes sur les haltes, les sorties que d’autres ont rejointes et vos signalements restent, sans votre nom. Reste aussi un identifiant codé du compte, par lequel vos téléphones apprennent sa suppression.',
  },
  contact: 'Pour toute question sur vos données, écrivez à',
};
