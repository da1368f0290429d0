// The signed-in rider's emergency contacts.

import {
  contactChanges,
  idParams,
  newContact,
  asSinglePage,
} from '@softpedal/shared';
import { Router } from 'express';
import type { Context } from '../../context';
import {
  addContact,
  changeContact,
  listContacts,
  removeContact,
} from '../../services/safety/contacts';

export function contactRoutes(context: Context): Router {
  const router = Router();

  router.get('/contacts', async ({ userId }, response) => {
    response.json(asSinglePage(await listContacts(context, userId)));
  });

  router.post('/contacts', async ({ userId, body }, response) => {
    const contact = await addContact(context, userId, newContact.parse(body));
    response.status(201).json(contact);
  });

  router.patch('/contacts/:id', async ({ userId, params, body }, response) => {
    const { id } = idParams.parse(params);
    const changes = contactChanges.parse(body);
    response.json(await changeContact(context, userId, id, changes));
  });

  router.delete('/contacts/:id', async ({ userId, params }, response) => {
    await removeContact(context, userId, idParams.parse(params).id);
    response.sendStatus(204);
  });

  return router;
}
