import type { z } from 'zod';
import type { Role } from '../domain/roles';

/** Who may call: anyone, any signed-in user, or a member of organization `:id` with at least this role. */
export type Access = 'public' | 'user' | Role;

/** One API call, declared once for the server, the app and the OpenAPI document. */
export type Route = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The JSON reply. A route with neither this nor `produces` answers 204. */
  reply?: z.ZodType;
  /** The media type of a reply that is not JSON. */
  produces?: string;
  /** The status of success, when it is not 200. */
  status?: 201 | 202;
  /** The largest body in bytes, when the default is too small. */
  bodyLimit?: number;
};

export function route<const R extends Route>(definition: R): R {
  return definition;
}

type Part = 'params' | 'query' | 'body' | 'reply';

/** A part of a call as its sender writes it. */
export type Sent<R extends Route, P extends Part> = R[P] extends z.ZodType
  ? z.input<R[P]>
  : undefined;

/** A part of a call as its receiver sees it, after parsing. */
export type Parsed<R extends Route, P extends Part> = R[P] extends z.ZodType
  ? z.output<R[P]>
  : undefined;
