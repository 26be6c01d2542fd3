import type { Context } from '../../context';
import type { Serve } from '../api';
import { accountRoutes } from './account';
import { analystRoutes } from './analyst';
import { authRoutes } from './auth';
import { brandingRoutes } from './branding';
import { findingsRoutes } from './findings';
import { fleetRoutes } from './fleet';
import { impactRoutes } from './impact';
import { integrationsRoutes } from './integrations';
import { intelRoutes } from './intel';
import { notificationsRoutes } from './notifications';
import { orgsRoutes } from './orgs';
import { reportsRoutes } from './reports';
import { healthRoutes } from './health';

export const ROUTES: ((serve: Serve, ctx: Context) => void)[] = [
  healthRoutes,
  accountRoutes,
  analystRoutes,
  authRoutes,
  brandingRoutes,
  findingsRoutes,
  fleetRoutes,
  impactRoutes,
  integrationsRoutes,
  intelRoutes,
  notificationsRoutes,
  orgsRoutes,
  reportsRoutes,
];
