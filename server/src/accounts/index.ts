import type { ServerFeature } from '../feature';
import { deleteExpiredLoginAttempts } from './login-limit';
import { administrationRoutes, signInRoutes } from './routes';

export const accountsFeature: ServerFeature = {
  routes: [...signInRoutes, ...administrationRoutes],
  intervals: [deleteExpiredLoginAttempts],
};
