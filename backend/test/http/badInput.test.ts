import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { MAX_BODY_BYTES } from '../../src/http/errorHandler.js';
import { useMockAppStore } from '../entitlements/support/useMockAppStore.js';
import { useMockPlayStore } from '../entitlements/support/useMockPlayStore.js';
import { dumpTables } from '../support/database.js';
import { expectError } from '../support/errors.js';
import { useTestServer } from '../support/useTestServer.js';
import {
  expectDocumentedResponse,
  generateInput,
  operationTable,
  sendInput,
} from './support/openApi.js';
import { createScenario } from './support/scenario.js';

const SEED = 20_260_310;
const RANDOM_INPUT_COUNT = 25;
const NESTING_DEPTH = 20_000;

const WRONG_TYPES = [undefined, null, true, 1, 'text', [], [1, 2], {}, { toString: 1 }];
const EXTREME_NUMBERS = [-1, 0, 0.5, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, -1e308];
const EXTREME_STRINGS = ['', '\0', 'a\0b', '\uD800', '%', "'; --", '__proto__', 'a'.repeat(5000)];
const EXTREME_DATES = [
  '0000-01-01',
  '2026-02-30',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2026-03-10T23:00:00+23:00',
];
const BAD_VALUES = [...WRONG_TYPES, ...EXTREME_NUMBERS, ...EXTREME_STRINGS, ...EXTREME_DATES];

const server = useTestServer({
  purchaseVerifiers: {
    appStore: useMockAppStore().verifier,
    playStore: useMockPlayStore().verifier,
  },
});

/** Returns the key path of everything nested in `value`. */
function listPaths(value, prefix) {
  const entries = typeof value === 'object' ? Object.entries(value ?? {}) : [];
  return entries.flatMap(([key, child]) => [
    [...prefix, key],
    ...listPaths(child, [...prefix, key]),
  ]);
}

function listBodyPaths(input) {
  return 'body' in input ? [['body'], ...listPaths(input.body, ['body'])] : [];
}

function listInputPaths(input) {
  return [
    ...listPaths(input.params, ['params']),
    ...listPaths(input.query, ['query']),
    ...listBodyPaths(input),
  ];
}

function replaceValue(input, path, value) {
  const copy = structuredClone(input);
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
  return copy;
}

function createBadInputs(input, paths, values) {
  return paths.flatMap((path) => values.map((value) => replaceValue(input, path, value)));
}

describe.each(operationTable)('%s', (_name, operation) => {
  let client;
  let validInput;

  beforeEach(async () => {
    const { walker, knownValues } = await createScenario(server);
    client = walker.client;
    validInput = generateInput(operation, knownValues);
    // A rate limit would keep most of the inputs from reaching the handler.
    vi.spyOn(server.context.rateLimiter, 'consume').mockResolvedValue();
  });

  async function fetchValidatedResponse(input) {
    const response = await sendInput(client, operation, input);
    expectDocumentedResponse(operation, response, input);
    return response;
  }

  it('passes validation with the input that the other tests modify', async () => {
    const { body } = await fetchValidatedResponse(validInput);

    expect(body.code, body.message).not.toBe('invalid_request');
  });

  it('responds as documented to a bad or random value in any field', async () => {
    const paths = [...listInputPaths(validInput), ['query', 'unknownParameter']];
    const randomInputs = fc
      .sample(
        fc.tuple(fc.constantFrom(...paths), fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 })),
        { seed: SEED, numRuns: RANDOM_INPUT_COUNT },
      )
      .map(([path, value]) => replaceValue(validInput, path, value));

    for (const input of [
      ...createBadInputs(validInput, listInputPaths(validInput), BAD_VALUES),
      ...randomInputs,
    ]) {
      await fetchValidatedResponse(input);
    }
  });

  it('refuses an oversized body', async () => {
    const rawBody = JSON.stringify({ padding: 'a'.repeat(MAX_BODY_BYTES) });

    await expectError(fetchValidatedResponse({ ...validInput, rawBody }), 413, 'body_too_large');
  });

  it('refuses malformed JSON', async () => {
    await expectError(
      fetchValidatedResponse({ ...validInput, rawBody: '{"a":\0' }),
      400,
      'malformed_request',
    );
  });

  if (operation.bodySchema) {
    it('refuses deep nesting in any field', async () => {
      const nestedArrays = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);

      for (const path of listBodyPaths(validInput)) {
        const { body } = replaceValue(validInput, path, 'placeholder');
        const rawBody = JSON.stringify(body).replace('"placeholder"', nestedArrays);
        await expectError(
          fetchValidatedResponse({ ...validInput, rawBody }),
          400,
          'invalid_request',
        );
      }
    });

    it('names the field and changes nothing when the body violates the schema', async () => {
      const tablesBefore = await dumpTables(server.pool);
      const invalidInputs = createBadInputs(
        validInput,
        listPaths(validInput.body, ['body']),
        WRONG_TYPES,
      ).filter(({ body }) => !operation.bodyValidator.safeParse(body).success);

      for (const input of invalidInputs) {
        await expectError(
          fetchValidatedResponse(input),
          400,
          'invalid_request',
          expect.any(String),
        );
      }

      expect(await dumpTables(server.pool)).toEqual(tablesBefore);
    });
  }
});

it('refuses an unknown path with the error body', async () => {
  await expectError(server.anonymous.get('/dev/inbox'), 404, 'route_not_found');
});

it('refuses a path with invalid percent-encoding', async () => {
  await expectError(server.anonymous.put('/steps/%E0%A4%A'), 400, 'malformed_request');
});
