export const followPage = {
  title: {
    waiting: '{{name}} has not set off yet',
    out: '{{name}} is out riding',
    paused: '{{name}} is taking a break',
    finished: '{{name}} has finished the ride',
    goneSilent: 'No news from {{name}}',
  },
  backAt: 'Back about {{time}}',
  toGo: '{{distance}} to the end of the route',
  nearlyBack: 'At or near the end of the route',
  noPosition: {
    waiting: 'Their position will show here once they start.',
    out: 'No position is shared at the moment. This page updates by itself.',
    finished: 'This link no longer shows a position.',
    goneSilent:
      'Their phone has sent nothing for twelve hours, so the recording was closed. Its battery may be flat.',
  },
};
