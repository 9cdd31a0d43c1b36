import { authRoutes } from '../auth/routes';
import { patientRoutes } from '../patients/routes';
import { healthRoute } from './health';
import type { Route } from './route';

/** Every call of the API. Each needs a fixture in testing/routeFixtures.ts. */
export const ROUTE_TABLE: readonly Route[] = [healthRoute, ...authRoutes, ...patientRoutes];
