import { z } from 'zod';
import { MATURITIES, SEVERITIES, type Tool } from './vocabulary';

export const FALCON_REGIONS = ['us-1', 'us-2', 'us-3', 'eu-1', 'us-gov-1', 'us-gov-2'] as const;
export type FalconRegion = (typeof FALCON_REGIONS)[number];

export const SNYK_REGIONS = ['us-01', 'us-02', 'eu-01', 'au-01'] as const;
export type SnykRegion = (typeof SNYK_REGIONS)[number];

const INSPECTOR_REGIONS = `us-east-1 us-east-2 us-west-1 us-west-2 af-south-1 ap-east-1 ap-east-2
  ap-northeast-1 ap-northeast-2 ap-northeast-3 ap-south-1 ap-south-2 ap-southeast-1 ap-southeast-2
  ap-southeast-3 ap-southeast-4 ap-southeast-5 ap-southeast-7 ca-central-1 ca-west-1 eu-central-1
  eu-central-2 eu-north-1 eu-south-1 eu-south-2 eu-west-1 eu-west-2 eu-west-3 il-central-1
  me-central-1 me-south-1 mx-central-1 sa-east-1 us-gov-east-1 us-gov-west-1`.split(/\s+/);

export const SPOTLIGHT_SCOPES = ['kev', 'critical_high', 'all'] as const;
export type SpotlightScope = (typeof SPOTLIGHT_SCOPES)[number];
export const SPOTLIGHT_SCOPE_LABELS: Record<SpotlightScope, string> = {
  kev: 'KEV and zero-days',
  critical_high: 'Also critical and high',
  all: 'All vulnerabilities',
};

const MAX_CREDENTIAL_LENGTH = 2000;
/** What a paste from a web page, a terminal or a config file leaves around a value. */
const WRAPPING = /[\s\u200B-\u200D\u2060"'`\u2018\u2019\u201C\u201D]/;

function unwrap(text: string): string {
  let [start, end] = [0, text.length];
  while (start < end && WRAPPING.test(text.charAt(start))) start++;
  while (end > start && WRAPPING.test(text.charAt(end - 1))) end--;
  return text.slice(start, end);
}

export type CredentialField = { name: string; label: string; secret: boolean };

function credential(label: string): z.ZodString {
  return z
    .string({ error: `Enter the ${label}` })
    .overwrite(unwrap)
    .min(1, `Enter the ${label}`)
    .max(MAX_CREDENTIAL_LENGTH, `The ${label} is longer than ${MAX_CREDENTIAL_LENGTH} characters`)
    .regex(/^[!-~]*$/, `The ${label} holds a space or a character that no key has. Copy it again`);
}

/** One of `values`, in any letter case. */
function choice<T extends string>(what: string, values: readonly T[], prefix?: RegExp) {
  return z
    .string({ error: `Choose a ${what}` })
    .overwrite((text) =>
      text
        .trim()
        .toLowerCase()
        .replace(prefix ?? '', ''),
    )
    .pipe(z.enum(values, { error: `The ${what} must be one of ${values.join(', ')}` }));
}

type Declaration<Name extends string, Region extends string, Filters> = {
  fields: readonly (CredentialField & { name: Name })[];
  /** The first is offered by default. */
  regions: readonly Region[];
  /** What some consoles write before a region's name. */
  regionPrefix?: RegExp;
  filters: Filters;
  /** Where the credentials are made. */
  help: string;
  permissions: readonly string[];
};

function declare<Name extends string, Region extends string, Filters extends z.ZodType>(
  declaration: Declaration<Name, Region, Filters>,
) {
  const { fields, regions, regionPrefix } = declaration;
  const shape = Object.fromEntries(fields.map(({ name, label }) => [name, credential(label)]));
  return {
    ...declaration,
    region: choice('region', regions, regionPrefix),
    credentials: z.object(shape as Record<Name, z.ZodString>),
  };
}

/** What each tool needs. The server validates with these schemas, and the card is drawn from them. */
export const INTEGRATIONS = {
  endpoint: declare({
    fields: [
      { name: 'clientId', label: 'Client ID', secret: false },
      { name: 'clientSecret', label: 'Client secret', secret: true },
    ],
    regions: FALCON_REGIONS,
    filters: z
      .strictObject({ spotlight: choice('Spotlight scope', SPOTLIGHT_SCOPES).default('kev') })
      .prefault({}),
    help: 'In the Falcon console, open Support and resources, then API clients and keys.',
    permissions: [
      'Hosts: Read',
      'Sensor update policies: Read',
      'Alerts: Read',
      'Vulnerabilities: Read',
      'Assets: Read',
    ],
  }),
  code_scanner: declare({
    fields: [
      { name: 'token', label: 'API token', secret: true },
      { name: 'orgId', label: 'Organization ID', secret: false },
    ],
    regions: SNYK_REGIONS,
    regionPrefix: /^snyk-/,
    /** The default view: a finding shows when it has one of the severities or of the maturities. */
    filters: z
      .strictObject({
        severities: z.array(choice('severity', SEVERITIES)).max(20).default(['critical', 'high']),
        maturities: z.array(choice('maturity', MATURITIES)).max(20).default(['mature']),
      })
      .refine(
        ({ severities, maturities }) => severities.length + maturities.length > 0,
        'Choose at least one severity or exploit maturity, or the default view would be empty',
      )
      .prefault({}),
    help: "In Snyk, open the organization's Settings for its ID, and Service accounts for a token.",
    permissions: ['org.read', 'org.project.read', 'org.project.snapshot.read'],
  }),
  cloud: declare({
    fields: [
      { name: 'accessKeyId', label: 'Access key ID', secret: false },
      { name: 'secretAccessKey', label: 'Secret access key', secret: true },
    ],
    regions: INSPECTOR_REGIONS,
    filters: z.strictObject({}).prefault({}),
    help: 'In the IAM console, create an access key for a user with only these permissions.',
    permissions: ['inspector2:ListFindings', 'inspector2:BatchGetAccountStatus'],
  }),
} satisfies Record<Tool, unknown>;

export type FiltersOf<T extends Tool> = z.output<(typeof INTEGRATIONS)[T]['filters']>;
export type CredentialsOf<T extends Tool> = z.output<(typeof INTEGRATIONS)[T]['credentials']>;
