import type { paths } from './schema';

type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } } ? Json : never;

type PathOption<Operation> = Operation extends { parameters: { path: infer Path } }
  ? { path: Path }
  : { path?: never };

type BodyOption<Operation> = Operation extends { requestBody: infer Body }
  ? { body: JsonOf<Body> }
  : { body?: Operation extends { requestBody?: infer Body } ? JsonOf<Body> : never };

type QueryOption<Operation> = {
  query?: Operation extends { parameters: { query?: infer Query } } ? Query : never;
};

type OptionsOf<Operation> = PathOption<Operation> & BodyOption<Operation> & QueryOption<Operation>;

type ResponseOf<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[keyof Responses & (200 | 201)]>
  : never;

export interface HttpRequest<Response> {
  method: HttpMethod;
  url: string;
  query?: unknown;
  body?: unknown;
  idempotencyKey?: string;
  timeoutMs?: number;
  /** Never set: it only carries the response type to `sendHttpRequest`. */
  responseType?: Response;
}

/** Builds a request whose path, parameters, body and response are checked against the OpenAPI file. */
export function buildRequest<Method extends HttpMethod, Path extends PathWith<Method>>(
  method: Method,
  pathTemplate: Path,
  options: OptionsOf<paths[Path][Method]>,
): HttpRequest<ResponseOf<paths[Path][Method]>> {
  let url: string = pathTemplate;
  for (const [name, value] of Object.entries(options.path ?? {})) {
    url = url.replace(`{${name}}`, encodeURIComponent(String(value)));
  }
  return { method, url, query: options.query, body: options.body };
}
