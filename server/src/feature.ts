import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import type { Route } from './http/route';
import type { Interval } from './jobs/intervals';
import type { Task } from './jobs/task';

export interface ServerFeature {
  routes?: Route[];
  /** Registers routes that answer with a page or a file. Each sets `config.access`. */
  streamRoutes?: (app: FastifyInstance, context: ServerContext) => void;
  tasks?: Task[];
  intervals?: Interval[];
}
