import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { z } from 'zod';
import document from '../../../openapi.json';

const JSON_TYPE = 'application/json';

function compileSchema(schema) {
  const text = JSON.stringify({ ...schema, $defs: document.components.schemas });
  return z.fromJSONSchema(JSON.parse(text.replaceAll('#/components/schemas/', '#/$defs/')));
}

function createParameterSchema(parameters, location) {
  const entries = parameters
    .filter((parameter) => parameter.in === location)
    .map(({ name, schema }) => [name, schema]);
  return { type: 'object', properties: Object.fromEntries(entries) };
}

function describeOperation(path, method, { parameters = [], requestBody, responses, security }) {
  const bodySchema = requestBody?.content[JSON_TYPE].schema;
  const responseEntries = Object.entries(responses).map(([status, { description, content }]) => [
    status,
    { errorCodes: description.split(', '), validator: compileSchema(content?.[JSON_TYPE]?.schema) },
  ]);
  return {
    name: `${method.toUpperCase()} ${path}`,
    method,
    path,
    isPublic: security.length === 0,
    paramsSchema: createParameterSchema(parameters, 'path'),
    querySchema: createParameterSchema(parameters, 'query'),
    bodySchema,
    bodyValidator: compileSchema(bodySchema),
    responses: Object.fromEntries(responseEntries),
  };
}

/** Every operation of openapi.json, as `[name, operation]` rows for `describe.each`. */
export const operationTable = Object.entries(document.paths)
  .flatMap(([path, item]) => Object.entries(item).map((entry) => describeOperation(path, ...entry)))
  .map((operation) => [operation.name, operation]);

/** Builds a value that matches `schema`. `knownValues` supplies properties by name. */
function generateValue(schema, knownValues) {
  const referencedSchema =
    schema.$ref && document.components.schemas[schema.$ref.split('/').at(-1)];
  const nestedSchema = referencedSchema ?? (schema.oneOf ?? schema.anyOf ?? schema.allOf)?.[0];
  if (nestedSchema) {
    return generateValue(nestedSchema, knownValues);
  }
  if (schema.enum || schema.example) {
    return schema.example ?? schema.enum[0];
  }
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties).map(([name, propertySchema]) => [
          name,
          knownValues[name] ?? generateValue(propertySchema, knownValues),
        ]),
      );
    case 'array':
      return [generateValue(schema.items, knownValues)];
    case 'boolean':
      return false;
    case 'string':
      return schema.format === 'uuid' ? randomUUID() : 'a'.repeat(43);
    default:
      return schema.minimum ?? 0;
  }
}

/** Returns valid `{params, query, body}` for `operation`. */
export function generateInput(operation, knownValues) {
  return {
    params: generateValue(operation.paramsSchema, knownValues),
    query: generateValue(operation.querySchema, knownValues),
    ...(operation.bodySchema && { body: generateValue(operation.bodySchema, knownValues) }),
  };
}

function formatParameter(value) {
  return (typeof value === 'string' ? value : `${JSON.stringify(value)}`).toWellFormed();
}

/** `rawBody` is sent as it is, in place of the JSON of `body`. */
export function sendInput(client, operation, { params, query, body, rawBody }) {
  const path = operation.path.replace(/{(\w+)}/g, (_match, name) =>
    // An empty or dot-only segment would select another route.
    encodeURIComponent(formatParameter(params[name]).replace(/^\.*$/, '$& ')),
  );
  const queryEntries = Object.entries(query).flatMap(([name, value = []]) =>
    [value].flat().map((item) => [name, formatParameter(item)]),
  );
  return client[operation.method](`${path}?${new URLSearchParams(queryEntries)}`)
    .type('json')
    .send(rawBody ?? JSON.stringify(body));
}

/** Asserts that `response` is not a 500, and has a documented status, body and error code. */
export function expectDocumentedResponse(operation, { status, body }, input) {
  const description = `${JSON.stringify(input)?.slice(0, 500)} -> ${JSON.stringify(body)}`;
  expect(status, description).not.toBe(500);
  expect(Object.keys(operation.responses), description).toContain(String(status));
  const { validator, errorCodes } = operation.responses[status];
  expect(validator.safeParse(body).error, description).toBeUndefined();
  if (status >= 400) {
    expect(errorCodes, description).toContain(body.code);
  }
}
