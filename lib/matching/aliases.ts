import { DESKTOP } from './alias-rows/desktop';
import { PACKAGES } from './alias-rows/packages';
import { SERVERS } from './alias-rows/servers';

/** One product that inventories and records call by different names. */
export type ProductAlias = {
  /** A name counts only beside one of these vendors, or beside none. */
  vendors: string[];
  /** Compared as all names are: without case, punctuation, versions or a leading vendor. */
  names: string[];
  /** Packages that hold it under another name, as `format/name` in lower case. */
  packages?: string[];
  scheme?: 'java';
  /** Its records list only the newest flawed release of each line, and earlier ones are flawed too. */
  listsNewest?: true;
  /** Its CNA has written "before 13.6" for a fix in 13.6.5. */
  dropsPatch?: true;
};

export type Aliases = { products: ProductAlias[]; vendors: string[][] };

/** Only for what the general rules in names.ts and identity.ts cannot see. */
export const ALIASES: Aliases = {
  products: [...DESKTOP, ...SERVERS, ...PACKAGES],
  vendors: [
    ['vmware', 'broadcom', 'omnissa'],
    ['symantec', 'broadcom'],
    ['oracle', 'sun', 'mysql'],
    ['ivanti', 'pulse', 'pulsesecure', 'mobileiron'],
    ['progress', 'ipswitch', 'telerik'],
    ['citrix', 'netscaler'],
    ['mcafee', 'trellix'],
    ['f5', 'nginx'],
    ['slack', 'salesforce'],
    ['facebook', 'meta', 'whatsapp'],
    ['zoho', 'zohocorp', 'manageengine'],
    ['zimbra', 'synacor'],
    ['rarlab', 'winrar', 'roshal'],
  ],
};
