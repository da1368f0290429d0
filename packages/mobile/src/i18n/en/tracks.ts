export const tracks = {
  times: '{{from}} to {{to}}',
  averageSpeed: 'Avg {{unit}}',
  power: 'Power',
  climb: '{{height}} climb',
  carried: {
    vehicle: '{{distance}} by car or train',
    hop: '{{distance}} with no GPS',
    leftOut: 'Left out · from {{time}}',
    counted: 'Counted · from {{time}}',
    count: 'Count it after all',
  },
  trim: {
    title: 'Trim track',
    open: 'Trim',
    fromT: 'Start',
    toT: 'End',
    keeps: 'Keep {{distance}}',
    keepsNothing: 'Nothing would be left',
    canUndo: 'You can undo this at any time.',
    done: 'Trimmed',
    undo: 'Undo',
  },
  makeRoute: 'Make a route of it',
  delete: {
    ride: {
      label: 'Delete ride',
      question: 'Delete this ride?',
      warning:
        'Its track, photos and voice notes are deleted for good, and so are your posts of it.',
    },
    track: {
      label: 'Delete my track',
      question: 'Delete your track?',
      warning:
        'It is deleted for good, and leaves your goals and posts. The ride and your photos stay.',
    },
  },
  companions: {
    with: 'With {{name}}',
    withMore_one: 'With {{name}} and {{count}} more',
    withMore_other: 'With {{name}} and {{count}} more',
    allFinished: 'Everyone has finished',
    unfinished_one: '{{count}} has not finished',
    unfinished_other: '{{count}} have not finished',
  },
  album: {
    title: 'Everyone’s photos',
    photoBy: 'Photo by {{name}}',
    privatePhoto: 'Photo that is not shared here',
    unshared_one: 'You have not shared {{count}} of these here.',
    unshared_other: 'You have not shared {{count}} of these here.',
    share: 'Share with riders',
    takeOut: 'Stop sharing',
  },
  rider: {
    groups: 'Groups you share',
    noGroups: 'No groups in common',
    rides: 'Posted rides',
    noRides: 'Rides that they post to your groups appear here.',
    earlier: 'Show earlier rides',
  },
};
