import { Router } from 'express';
import type { AppContext } from '../AppContext.js';
import type { Route } from './route.js';

export function createRouter(context: AppContext, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      const result = await route.execute(context, request);
      if (!route.response) {
        response.status(204).end();
      } else if (route.contentType) {
        response.type(route.contentType).send(result);
      } else {
        response.json(result);
      }
    });
  }
  return router;
}
