import type { ServerFeature } from '../feature';
import { cancellationRoutes } from './cancellation-routes';
import { customerRoutes } from './customer-routes';
import { reviewRoutes } from './review-routes';
import { saleRoutes } from './sale-routes';

export const ordersFeature: ServerFeature = {
  routes: [...saleRoutes, ...reviewRoutes, ...cancellationRoutes, ...customerRoutes],
};
