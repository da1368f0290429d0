// The SOS page's style, its script, and the policy that allows nothing else.

import { createHash } from 'node:crypto';
import { SECOND_MS, SOS_REFRESH_MS } from '@softpedal/shared';
import { html, Html } from '../helpers/html';

// A reload with no signal would swap the last position for an error page, and
// any reload would drop the reader's selection. So only changed parts move.
const REFRESH_SCRIPT = `
async function refresh() {
  try {
    const signal = AbortSignal.timeout?.(${4 * SOS_REFRESH_MS});
    const answer = await fetch('?refresh', { signal });
    if ([404, 410].includes(answer.status)) return location.reload();
    if (!answer.ok) throw new Error(answer.statusText);
    const fresh = new DOMParser().parseFromString(await answer.text(), 'text/html');
    for (const part of document.querySelectorAll('main > [id]')) {
      const next = fresh.getElementById(part.id);
      if (!next.isEqualNode(part)) part.replaceWith(next);
    }
    document.title = fresh.title;
  } catch {
    document.getElementById('offline').hidden = false;
  }
  setTimeout(refresh, ${SOS_REFRESH_MS});
}
setTimeout(refresh, ${SECOND_MS});
`;

const scriptHash = createHash('sha256').update(REFRESH_SCRIPT).digest('base64');

export const SOS_PAGE_POLICY = [
  "default-src 'none'",
  `script-src 'sha256-${scriptHash}'`,
  "connect-src 'self'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  "frame-ancestors 'none'",
].join('; ');

export const sosHead = html`
  <meta name="format-detection" content="telephone=no" />
  ${new Html(`<script>${REFRESH_SCRIPT}</script>`)}
  <noscript><meta http-equiv="refresh" content="15; url=?refresh" /></noscript>
  <style>
    :root {
      --danger: #d70015;
      --warning: #b25000;
      --link: #0761e0;
      --road: #c7c7cc;
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --danger: #ff6961;
        --warning: #ffb340;
        --link: #409cff;
        --road: #636366;
      }
    }
    h2 {
      margin: 0;
      font-size: 20px;
      line-height: 1.25;
    }
    p {
      margin: 4px 0;
    }
    a {
      color: var(--link);
    }
    .danger {
      color: var(--danger);
    }
    .warning {
      color: var(--warning);
      font-weight: 600;
    }
    .coordinates {
      font-variant-numeric: tabular-nums;
      user-select: all;
    }
    .tile {
      margin: 16px 0;
      padding: 16px;
      border-radius: 12px;
      background: var(--tile);
    }
    .in-app {
      display: block;
      padding: 12px;
      text-align: center;
    }
    figure {
      margin: 16px 0 8px;
    }
    figcaption {
      font-size: 11px;
      text-align: right;
    }
    svg {
      display: block;
      border-radius: 16px;
      background: var(--tile);
      stroke-linecap: round;
      stroke-linejoin: round;
    }
    path {
      fill: none;
      stroke: var(--road);
    }
    text {
      font-size: 26px;
      text-anchor: middle;
      dominant-baseline: central;
      fill: currentColor;
      stroke: var(--tile);
      stroke-width: 8;
      paint-order: stroke;
    }
    circle {
      fill: var(--danger);
    }
    .halo {
      opacity: 0.2;
    }
    .marker {
      stroke: #fff;
      stroke-width: 7;
    }
  </style>
`;
