import { z } from 'zod';

/**
 * What a CVE's records say is affected, in the sources' own shapes with unused fields dropped.
 * It is stored like this, so that a better matcher applies to records that are already loaded.
 */
const text = z.string().optional();

export const cpeConfigurationSchema = z.object({
  operator: text,
  negate: z.boolean().optional(),
  nodes: z.array(
    z.object({
      operator: text,
      negate: z.boolean().optional(),
      cpeMatch: z
        .array(
          z.object({
            vulnerable: z.boolean(),
            criteria: z.string(),
            versionStartIncluding: text,
            versionStartExcluding: text,
            versionEndIncluding: text,
            versionEndExcluding: text,
          }),
        )
        .default([]),
    }),
  ),
});
export type CpeConfiguration = z.infer<typeof cpeConfigurationSchema>;

export const cve5ProductSchema = z.object({
  vendor: text,
  product: text,
  packageName: text,
  collectionURL: text,
  platforms: z.array(z.string()).optional(),
  cpes: z.array(z.string()).optional(),
  defaultStatus: text,
  versions: z
    .array(
      z.object({
        version: text,
        status: text,
        versionType: text,
        lessThan: text,
        lessThanOrEqual: text,
        changes: z.array(z.object({ at: z.string(), status: z.string() })).optional(),
      }),
    )
    .optional(),
});
export type Cve5Product = z.infer<typeof cve5ProductSchema>;

/** A GitHub advisory's package, with a range such as ">= 1.2, < 1.4". */
export type AdvisoryPackage = {
  ecosystem: string;
  name: string;
  range: string | null;
  fixedIn: string | null;
};

export type Affected = {
  /** From the CNA that issued the record. */
  cna?: Cve5Product[];
  /** From later publishers, such as CISA. */
  adp?: Cve5Product[];
  /** NVD's CPE trees. */
  cpe?: CpeConfiguration[];
  packages?: AdvisoryPackage[];
  /** Products named with no versions, as KEV does. */
  named?: { vendor: string; product: string }[];
};
