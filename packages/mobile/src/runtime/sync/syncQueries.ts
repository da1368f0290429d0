// Keeps cached answers fresh: when the server says that something changed, and
// whenever such news may have been missed.

import { isAnyOf } from '@reduxjs/toolkit';
import { TOPICS } from '@softpedal/shared';
import { api, tagsOf } from '../../services/api';
import type { Core } from '../../services/core';
import { copyOutdated } from '../../store/actions';
import { connected } from '../../store/connection';
import { recordsChanged } from '../../store/frames';

export function syncQueries({ listen, store }: Core): void {
  listen({
    matcher: isAnyOf(connected, copyOutdated),
    effect() {
      store.dispatch(api.util.invalidateTags([...TOPICS]));
    },
  });
  listen({
    actionCreator: recordsChanged,
    effect({ payload: { topics, ids } }) {
      const tags = ids ? topics.flatMap(topic => tagsOf(topic, ids)) : topics;
      store.dispatch(api.util.invalidateTags(tags));
    },
  });
}
