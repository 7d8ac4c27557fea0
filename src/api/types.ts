import type { components, paths } from './schema';

export type ApiSchemas = components['schemas'];

type Method = 'get' | 'put' | 'post' | 'patch' | 'delete';

type Endpoint = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends { responses: unknown }
      ? { route: `${Uppercase<Name>} ${Path}`; operation: paths[Path][Name] }
      : never;
  }[Method];
}[keyof paths];

type Operations = { [Entry in Endpoint as Entry['route']]: Entry['operation'] };

/** A method and a path from openapi.json, such as `PUT /steps/{date}`. */
type ApiRoute = keyof Operations;

interface JsonContent<Body> {
  content: { 'application/json': Body };
}

type ParamsField<Operation> = Operation extends { parameters: { path: infer Params } }
  ? { params: Params }
  : { params?: never };

type BodyField<Operation> = Operation extends { requestBody?: never }
  ? { body?: never }
  : { body: Operation extends { requestBody?: JsonContent<infer Body> } ? Body : never };

/** A serializable request. Without a type argument it is a union that `route` discriminates. */
export type ApiRequest<Route extends ApiRoute = ApiRoute> = {
  [Key in Route]: { route: Key } & ParamsField<Operations[Key]> &
    Pick<Operations[Key]['parameters'], 'query'> &
    BodyField<Operations[Key]>;
}[Route];

type ResponseBody<Response> = Response extends JsonContent<infer Body> ? Body : void;

export type ApiResponse<Route extends ApiRoute> = ResponseBody<
  Operations[Route]['responses'][keyof Operations[Route]['responses'] & (200 | 201 | 202 | 204)]
>;
