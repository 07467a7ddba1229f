/** An endpoint is declared once. The server's route, the app's call and OpenAPI derive from it. */
import type { z } from 'zod';
import type { Right } from '@/domain/rights';

/**
 * `device` accepts a device or a cashier token, `cashier` any cashier token. An array requires one
 * of its rights.
 */
export type Access = 'public' | 'device' | 'cashier' | Right | readonly Right[];

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each key of `params`. */
  path: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

type RequestPart = 'params' | 'query' | 'body';

/** The parts of a request as the caller writes them. */
export type EndpointInput<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.input<E[Part]>;
};

/** The parts of a request after validation. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = z.output<E['response']>;

/** Returns the rights of which a caller needs one; empty if `access` names no right. */
export function getAcceptedRights(access: Access): readonly Right[] {
  if (access === 'public' || access === 'device' || access === 'cashier') return [];
  return typeof access === 'string' ? [access] : access;
}
