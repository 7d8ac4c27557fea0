import express from 'express';
import supertest from 'supertest';
import { it } from 'vitest';
import { devMiddleware } from '../../dev/network.js';
import { createErrorHandler } from '../../src/http/errorHandler.js';
import { createLogger } from '../../src/logger.js';
import { expectError } from '../support/errors.js';

const app = express()
  .use(devMiddleware)
  .get('/dev/inbox', (_request, response) => response.json([]))
  .use(createErrorHandler(createLogger('silent')));

function requestInbox(headers) {
  return supertest(app).get('/dev/inbox').set(headers);
}

it.each(['http://localhost:8081', 'http://maya.localhost:8081'])(
  'serves a dev route to %s',
  async (origin) => {
    await requestInbox({ Origin: origin }).expect(200).expect('Access-Control-Allow-Origin', '*');
  },
);

it.each([
  { Origin: 'https://website.test' },
  { Origin: 'http://localhost.website.test' },
  { Origin: 'null' },
  { Host: 'website.test:4000' },
])('refuses a dev route with %j', async (headers) => {
  await expectError(requestInbox(headers), 403, 'forbidden_origin');
});
