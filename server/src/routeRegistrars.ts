import {registerAccountRoutes} from './account/account.routes';
import {registerAnalysisRoutes} from './analysis/analysis.routes';
import {registerAuthRoutes} from './auth/auth.routes';
import {registerCardRoutes} from './cards/cards.routes';
import {registerCatalogRoutes} from './catalog/catalog.routes';
import {registerEntitlementRoutes} from './entitlements/entitlements.routes';
import {registerFolderRoutes} from './folders/folders.routes';
import {registerHealthRoutes} from './health/health.routes';
import type {ApiInstance} from './http/ApiInstance';
import {registerImageRoutes} from './images/images.routes';
import {registerImportRoutes} from './imports/imports.routes';
import {registerPriceRoutes} from './prices/prices.routes';
import {registerReportRoutes} from './reports/reports.routes';
import type {ServerDependencies} from './ServerDependencies';
import {registerSupportRoutes} from './support/support.routes';
import {registerSyncRoutes} from './sync/sync.routes';

type RouteRegistrar = (
  app: ApiInstance,
  dependencies: ServerDependencies,
) => void;

/** One entry for each feature directory. */
export const ROUTE_REGISTRARS: readonly RouteRegistrar[] = [
  registerAccountRoutes,
  registerAnalysisRoutes,
  registerAuthRoutes,
  registerCardRoutes,
  registerCatalogRoutes,
  registerEntitlementRoutes,
  registerFolderRoutes,
  registerHealthRoutes,
  registerImageRoutes,
  registerImportRoutes,
  registerPriceRoutes,
  registerReportRoutes,
  registerSupportRoutes,
  registerSyncRoutes,
];
