export const privacyPage = {
  title: 'Privacy',
  operator: {
    title: 'Who holds your data',
    text: 'Softpedal keeps your data on this server, and uses it only to run the app. There is no advertising and no analytics. Whoever runs the server can read all that is stored, including security zones and direct messages: nothing is end-to-end encrypted.',
  },
  stored: {
    title: 'What is stored',
    text: 'Your account: e-mail address, name, photo, language, time zone, settings, goals, sign-ins with their notification tokens, passkeys, paired sensors, your plan with its receipt, and your phone number if you add one.\n\nYour riding: rides and your answers to them, routes, saved stops, notes on stops, SOS alerts, and tracks with position, time, speed, height and power. Positions inside your security zones are stored too, as are the zones. So is what you trim off a track, and a stretch by car or train, until you delete the track. Of an imported file, only the ride or route is kept.\n\nOther people: your groups, follows, blocks, messages, posts, photos, voice notes and reports, and the names and numbers of your emergency contacts. Photos lose their metadata.',
  },
  positions: {
    title: 'Who sees where you are',
    text: 'Your position is recorded only on a ride that you have started, and during an SOS. Riders on that ride see it as your sharing settings allow. A new account shares with everyone on the ride, and anyone with an account can join a public one. Inside your security zones no other rider sees your position.\n\nA track is yours alone until you share it to a group. Your groups see your weekly distance, and you can let a ride’s leaders see your phone number and emergency contact. A search nearby sends your position to the server, which does not keep it.',
  },
  shared: {
    title: 'What other riders see',
    text: 'Riders can find your name and photo and write to you, but never see your e-mail address. Rides, routes, messages and posts are seen by those you choose for them. You can block or report anyone. A photo that you share with a ride’s riders is seen by everyone who rode it.',
  },
  links: {
    title: 'Links that need no account',
    text: 'Anyone who has such a link can open it. An SOS link and a follow-me link show your name and, outside your zones, your position. A follow-me link also says when you should be back. A ride link shows the ride’s plan and no riders, and a group’s invite its name, description and size. Your calendar link lists the rides that you are going on, and those of the last 90 days, with their meeting points. You can withdraw your links, and an SOS link ends 24 hours after the ride, or when you remove its contact.',
  },
  thirdParties: {
    title: 'Who else gets data',
    text: 'The operator’s mail provider carries sign-in codes, news of changed rides, reports and support messages. Google draws the map in the app, and so gets your IP address and the area on screen. On Android, Google’s software also reads QR codes. Both may send Google usage data. Purchases go through your app store. These web pages set no cookies.',
  },
  phone: {
    title: 'On your phone',
    text: 'The app keeps copies for use offline, whatever waits to upload, and a short log of faults that is sent only if you attach it to a support message. It says what failed and when, with no positions or messages. A support message goes to the operator by e-mail, with your address, account number, plan and language.',
  },
  kept: {
    title: 'How long it is kept',
    text: 'Your data stays until you delete it or your account. The plan of a deleted ride that others could have ridden stays for 90 days, or for as long as anyone has a track of it. A deleted route stays while a ride uses it. Notifications are kept for about a week, and a sign-in for 180 days after its last use. Against abuse, coded forms of IP and e-mail addresses are kept for about a day. The server’s log holds no names, addresses or positions. A report keeps a copy of the reported text until it is closed, and the operator gets it by e-mail. The operator’s backups may still hold what you have deleted.',
  },
  choices: {
    title: 'Your choices',
    text: 'In the app’s Settings you can change your details and sharing, export your data and delete your account. After deletion, routes that you published, notes on stops, rides that others joined and reports that you made stay without your name. So does a coded form of the account’s number, by which your phones learn that it is gone.',
  },
  contact: 'For questions about your data, write to',
};
