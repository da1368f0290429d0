// The page behind a shared profile link.

import { idParams, LINKS } from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import ProfilePage from '../../pages/ProfilePage';
import { sendPage } from '../../pages/sendPage';

export function profilePageRoutes(context: Context): Router {
  return Router().get(LINKS.rider.path, ({ params }, response) => {
    const { id } = idParams.parse(params);
    sendPage(context, response, <ProfilePage riderId={id} />);
  });
}
