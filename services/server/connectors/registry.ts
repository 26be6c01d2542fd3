import type { Tool } from '@/lib/domain/vocabulary';
import type { Connector } from './connector';
import { falcon } from './falcon';
import { inspector } from './inspector';
import { snyk } from './snyk';

export const CONNECTORS: Record<Tool, Connector> = {
  endpoint: falcon,
  code_scanner: snyk,
  cloud: inspector,
};
