// A rider's calendar link, and the feed that calendars read from it.

import { LINKS, linkTokenParams } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import { calendarFeed } from '../../services/links/calendarFeed';
import {
  getCalendarLink,
  makeCalendarLink,
  withdrawCalendarLink,
} from '../../services/links/calendarLinks';

export function calendarFeedRoutes(context: Context): Router {
  return Router().get(LINKS.calendar.path, async ({ params }, response) => {
    const feed = await calendarFeed(
      context,
      linkTokenParams.parse(params).token
    );
    response.set('Cache-Control', 'no-store').type('ics').send(feed);
  });
}

export function calendarLinkRoutes(context: Context): Router {
  const router = Router();

  router.get('/me/calendar-link', async ({ userId }, response) => {
    response.json(await getCalendarLink(context, userId));
  });

  router.post('/me/calendar-link', async ({ userId }, response) => {
    response.json(await makeCalendarLink(context, userId));
  });

  router.delete('/me/calendar-link', async ({ userId }, response) => {
    await withdrawCalendarLink(context, userId);
    response.sendStatus(204);
  });

  return router;
}
