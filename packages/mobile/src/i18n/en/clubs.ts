export const clubs = {
  summary: {
    public_one: 'Public · {{count}} member',
    public_other: 'Public · {{count}} members',
    private_one: 'Private · {{count}} member',
    private_other: 'Private · {{count}} members',
  },
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  list: { empty: { mine: 'No groups yet' } },
  post: { caption: 'Caption' },
  share: {
    title: 'Share to group',
    joinFirst: 'Join or create one in the Groups tab, then share this ride.',
    moreGroups: 'Show more groups',
    withPhotos_one: 'Include my photo',
    withPhotos_other: 'Include {{count}} photos',
    privacy:
      'Members will see where you rode, except inside your security zones.',
    confirm: 'Share',
    onItsWay: 'Your ride is on its way to {{name}}.',
  },
  report: {
    titles: {
      message: 'Report message',
      post: 'Report post',
      rider: 'Report rider',
    },
    intro: 'What is wrong? The rider is not told who sent the report.',
    reasons: {
      spam: 'Spam or a scam',
      harassment: 'Harassment or hate',
      inappropriate: 'Sexual or violent content',
      privacy: "It breaks someone's privacy",
      other: 'Something else',
    },
    note: 'Details (optional)',
    send: 'Send report',
    sent: 'Thank you. Your report was sent.',
  },
};
