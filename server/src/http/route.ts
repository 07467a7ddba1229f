import type { Access, Endpoint, EndpointRequest, EndpointResponse } from '@/domain/api/endpoint';
import type { ServerContext } from '../context';
import type { CashierPrincipal, Principal } from './principal';

type PrincipalFor<A extends Access> = A extends 'public'
  ? null
  : A extends 'device'
    ? Principal
    : CashierPrincipal;

export type RouteRequest<E extends Endpoint> = EndpointRequest<E> & {
  context: ServerContext;
  principal: PrincipalFor<E['access']>;
  clientIp: string;
};

export interface Route<E extends Endpoint = Endpoint> {
  endpoint: E;
  handle(request: RouteRequest<E>): Promise<EndpointResponse<E>>;
}

/** `handle` runs only after the endpoint's access rule and schemas have passed. */
export function defineRoute<E extends Endpoint>(endpoint: E, handle: Route<E>['handle']): Route {
  return { endpoint, handle } as Route;
}
