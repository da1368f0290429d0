// What an emergency contact sees when they open an SOS link in a browser.

import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type Language,
  type LatLng,
  type SosPosition,
  type SosView,
} from '@softpedal/shared';
import { html, type Html } from '../helpers/html';
import { translator } from '../i18n';
import type { Road } from '../services/places/roads';
import { renderPage } from './page';
import { sosHead } from './sosHead';
import { sosMap } from './sosMap';

interface SosPageContent {
  language: Language;
  userAgent: string;
  token: string;
  now: Date;
  view: SosView;
  roads: Road[];
}

function timeAgo(ageMs: number, language: Language): string {
  const words = new Intl.RelativeTimeFormat(language);
  const back = (unitMs: number): number =>
    -Math.max(1, Math.floor(ageMs / unitMs));
  if (ageMs < MINUTE_MS) return words.format(back(SECOND_MS), 'second');
  if (ageMs < 2 * HOUR_MS) return words.format(back(MINUTE_MS), 'minute');
  return words.format(back(HOUR_MS), 'hour');
}

/** The reader's own maps app. A desktop has none, so it gets a web map. */
function mapsLink(position: LatLng, userAgent: string): string {
  const [lat, lng] = [position.lat.toFixed(5), position.lng.toFixed(5)];
  if (/iPhone|iPad|Macintosh/.test(userAgent)) {
    return `maps://?ll=${lat},${lng}&q=SOS`;
  }
  if (/Windows|X11/.test(userAgent)) {
    return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}&zoom=16`;
  }
  return `geo:${lat},${lng}?q=${lat},${lng}`;
}

/** Each part has an id, by which the page's script renews it. */
function pageBody(content: SosPageContent, title: string): Html {
  const { language, userAgent, token, now, view, roads } = content;
  const t = translator(language);
  const isOver = view.status === 'cleared';
  const ago = timeAgo(now.getTime() - Date.parse(view.alertedAt), language);

  const map = (position: SosPosition): Html =>
    html`<figure>
      ${sosMap(position, roads, t('sosPage.mapLabel'))}
      <figcaption class="quiet">${t('sosPage.mapCredit')}</figcaption>
    </figure>`;

  const place = ({ address, lat, lng }: SosPosition): Html =>
    html`${address && html`<h2>${t('sosPage.near', { address })}</h2>`}
      <p class="coordinates">${lat.toFixed(5)}, ${lng.toFixed(5)}</p>`;

  const age = ({ ageMs }: SosPosition): Html => {
    const fix = { ago: timeAgo(ageMs, language) };
    return ageMs < MINUTE_MS
      ? html`<p class="quiet">${t('sosPage.fixAge', fix)}</p>`
      : html`<p class="warning">${t('sosPage.oldFixAge', fix)}</p>`;
  };

  const directions = (position: SosPosition): Html =>
    html`<a class="button" href="${mapsLink(position, userAgent)}">
      ${t('sosPage.openInMaps')}
    </a>`;

  const advice = html`<p class="tile">
    <strong>${t('sosPage.notEmergencyServices')}</strong>
    ${t('sosPage.dialYourself')}
  </p>`;

  return html`<div id="headline">
      <h1 class="${isOver ? '' : 'danger'}">${title}</h1>
      ${isOver ? null : html`<p>${t('sosPage.received', { ago })}</p>`}
    </div>
    <p id="offline" class="tile warning" role="alert" hidden>
      ${t('sosPage.offline')}
    </p>
    <div id="map">${view.position && roads[0] ? map(view.position) : null}</div>
    <div id="place">
      ${
        view.position
          ? place(view.position)
          : html`<p class="tile">${t(`sosPage.noPosition.${view.status}`)}</p>`
      }
    </div>
    <div id="age">${view.position && age(view.position)}</div>
    <div id="directions">${view.position && directions(view.position)}</div>
    <div id="advice">${isOver ? null : advice}</div>
    <a class="in-app" href="softpedal://sos/${token}">
      ${t('sosPage.openInApp')}
    </a>`;
}

export function sosPage(content: SosPageContent): string {
  const { language, view } = content;
  const t = translator(language);
  const kind = view.status === 'cleared' ? 'sosCleared' : 'sos';
  const title = t(`sosPage.title.${kind}`, {
    name: view.riderName || t('sosPage.unnamed'),
  });
  const body = pageBody(content, title);
  return renderPage({ language, title, head: sosHead, body });
}

export function deadSosPage(
  language: Language,
  cause: 'expired' | 'unknown'
): string {
  const t = translator(language);
  const title = t(`sosPage.${cause}Title`);
  const body = html`<h1>${title}</h1>
    <p>${t(`sosPage.${cause}Body`)}</p>`;
  return renderPage({ language, title, body });
}
