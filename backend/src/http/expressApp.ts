import express, { type Express, type Request, type Response } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { AppContext } from '../AppContext.js';
import { ApiError } from './ApiError.js';
import { createErrorHandler, MAX_BODY_BYTES } from './errorHandler.js';
import type { Route } from './route.js';
import { createRouter } from './router.js';

export function createExpressApp(
  context: AppContext,
  routes: Route[],
  middleware: express.RequestHandler[],
): Express {
  const app = express();
  app.set('trust proxy', context.settings.trustedProxyCount);
  app.set('etag', false);

  app.use(
    pinoHttp<Request, Response>({
      logger: context.logger,
      wrapSerializers: false,
      // Headers and query strings hold tokens, and an IP address implies a location.
      serializers: {
        req: (request: Request) => ({ method: request.method, path: request.path }),
        res: (response: Response) => ({ statusCode: response.statusCode }),
      },
    }),
  );
  app.use(helmet(), ...middleware);
  app.use((_request, response, next) => {
    // Keeps a partner's location out of the phone's HTTP cache.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: MAX_BODY_BYTES }));
  app.use(createRouter(context, routes));
  app.use((request) => {
    throw new ApiError(404, 'route_not_found', `No ${request.method} route matches the path`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
