// A stored token as the link that the app shares.

import { webLink, type LinkName, type ShareLink } from '@softpedal/shared';
import type { Context } from '../../context';

export function toShareLink(
  { settings }: Context,
  name: LinkName,
  row: { token: string } | undefined
): ShareLink {
  return { url: row ? webLink(settings.PUBLIC_URL, name, row.token) : null };
}
