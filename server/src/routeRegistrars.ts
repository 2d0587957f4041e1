import {registerAuthRoutes} from './auth/auth.routes';
import {registerEntitlementRoutes} from './entitlements/entitlements.routes';
import {registerHealthRoutes} from './health/health.routes';
import type {ApiInstance} from './http/ApiInstance';
import type {ServerDependencies} from './ServerDependencies';

type RouteRegistrar = (
  app: ApiInstance,
  dependencies: ServerDependencies,
) => void;

/** One entry for each feature directory. */
export const ROUTE_REGISTRARS: readonly RouteRegistrar[] = [
  registerAuthRoutes,
  registerEntitlementRoutes,
  registerHealthRoutes,
];
