// Writes a delivered album change into the cached list, so that its photo does
// not flip back while that list is fetched again.

import type { Core } from '../../services/core';
import { mediaApi } from '../../services/media';
import { isDeliveryOf } from '../../store/outbox';

const isAlbumDelivery = isDeliveryOf('setInAlbum');

export function patchCachedMedia({ listen, store }: Core): void {
  listen({
    matcher: isAlbumDelivery,
    effect({ payload: { entry } }) {
      const { rideId, mediaId, inAlbum } = entry.command;
      store.dispatch(
        mediaApi.util.updateQueryData('listMedia', { rideId }, ({ pages }) => {
          const photo = pages
            .flatMap(page => page.items)
            .find(({ id }) => id === mediaId);
          if (photo) photo.inAlbum = inAlbum;
        })
      );
    },
  });
}
