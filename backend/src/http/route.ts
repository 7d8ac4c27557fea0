import type { Request } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../AppContext.js';
import { authenticateRequest, type Session } from '../auth/authentication.js';
import { ApiError } from './ApiError.js';

type ParameterSchema = z.ZodObject | undefined;
type PayloadSchema = z.ZodType | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
type Result<Schema> = Schema extends z.ZodType ? z.output<Schema> : void;

interface RouteContract<Params, Query, Body, Response> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax, such as `/steps/:date`. */
  path: string;
  operationId: string;
  summary: string;
  params?: Params;
  query?: Query;
  body?: Body;
  /** The body of the 200 response. A route without one responds with 204. */
  response?: Response;
  /** Defaults to `application/json`. */
  contentType?: 'text/html';
  /** The route's own error codes by HTTP status. */
  errors?: Record<number, string[]>;
}

interface HandlerInput<Params, Query, Body> {
  context: AppContext;
  request: Request;
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
}

interface RouteDefinition<Params, Query, Body, Response, Credentials> extends RouteContract<
  Params,
  Query,
  Body,
  Response
> {
  handle(
    input: HandlerInput<Params, Query, Body> & Credentials,
  ): NoInfer<Promise<Result<Response>> | Result<Response>>;
}

/** The one declaration from which both the Express router and openapi.json are built. */
export interface Route extends RouteContract<
  ParameterSchema,
  ParameterSchema,
  PayloadSchema,
  PayloadSchema
> {
  isPublic: boolean;
  execute(context: AppContext, request: Request): Promise<unknown>;
}

function parseRequestPart<Schema extends PayloadSchema>(
  schema: Schema | undefined,
  request: Request,
  partName: 'params' | 'query' | 'body',
): Parsed<Schema> {
  const result = schema?.safeParse(request[partName]);
  const [issue] = result?.error?.issues ?? [];
  if (issue) {
    const unknownKeys = issue.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
    const field = [...issue.path, ...unknownKeys].join('.') || partName;
    throw new ApiError(400, 'invalid_request', `${field}: ${issue.message}`, { field });
  }
  return result?.data as Parsed<Schema>;
}

function parseRequest<
  Params extends ParameterSchema,
  Query extends ParameterSchema,
  Body extends PayloadSchema,
>(
  contract: RouteContract<Params, Query, Body, unknown>,
  context: AppContext,
  request: Request,
): HandlerInput<Params, Query, Body> {
  return {
    context,
    request,
    params: parseRequestPart(contract.params, request, 'params'),
    query: parseRequestPart(contract.query, request, 'query'),
    body: parseRequestPart(contract.body, request, 'body'),
  };
}

/** Defines a route that requires a bearer token. */
export function defineRoute<
  Params extends ParameterSchema = undefined,
  Query extends ParameterSchema = undefined,
  Body extends PayloadSchema = undefined,
  Response extends PayloadSchema = undefined,
>(definition: RouteDefinition<Params, Query, Body, Response, { session: Session }>): Route {
  return {
    ...definition,
    isPublic: false,
    async execute(context, request) {
      const session = await authenticateRequest(context.pool, request);
      return definition.handle({ ...parseRequest(definition, context, request), session });
    },
  };
}

export function definePublicRoute<
  Params extends ParameterSchema = undefined,
  Query extends ParameterSchema = undefined,
  Body extends PayloadSchema = undefined,
  Response extends PayloadSchema = undefined,
>(definition: RouteDefinition<Params, Query, Body, Response, unknown>): Route {
  return {
    ...definition,
    isPublic: true,
    async execute(context, request) {
      return definition.handle(parseRequest(definition, context, request));
    },
  };
}
