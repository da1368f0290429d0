// Lists routes as `get /rides/:id`, for tests that must miss none.

import { AREAS } from '../routes';
import { sosPressRoutes } from '../routes/safety/sos';

export function routesOf(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? routesOf(handle) : [];
    return Object.keys(route.methods).flatMap(method =>
      [route.path].flat().map(path => `${method} ${path}`)
    );
  });
}

export function declaredRoutes(context, kind) {
  const areas = [{ open: [], signedIn: [sosPressRoutes] }, ...AREAS];
  return areas
    .flatMap(area => area[kind])
    .flatMap(routes => routesOf(routes(context)));
}
