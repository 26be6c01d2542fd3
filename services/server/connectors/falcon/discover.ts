import { z } from 'zod';
import type { ObservedSoftware } from '../connector';
import { distributionFormat, lenient, readRecords, text } from '../records';
import type { FalconApi, FalconModule } from './api';
import { changedSince, probeList, readList, type List } from './paging';
import { platformOf } from './platform';

const CHANGED_AT = 'last_updated_timestamp';
const APPLICATIONS: List = {
  orderedBy: CHANGED_AT,
  // A program that was only seen running, never installed, has no such time.
  resumable: false,
  changesComeLast: false,
  pageSize: 1000,
  call: (page) => ({
    scope: 'Assets',
    optional: true,
    path: '/discover/combined/applications/v1',
    query: { ...page, facet: 'host_info' },
  }),
};
/** Discover requires a filter. This one leaves out bare executables, which cannot be matched. */
const NAMED = 'name:!null';

const application = z.object({
  name: text,
  vendor: text,
  version: text,
  host: lenient(z.object({ aid: text, platform_name: text, os_version: text })),
});

/** A host without a sensor has no `aid`, and is not one of our assets. */
function toSoftware(record: z.output<typeof application>): ObservedSoftware | [] {
  const { name, vendor = '', version = '', host } = record;
  if (!name || !host?.aid) return [];
  const platform = platformOf(host.platform_name);
  const format = platform === 'linux' ? distributionFormat(host.os_version) : 'program';
  return { assetExternalId: host.aid, software: { vendor, name, version, platform, format } };
}

/** Discover keeps no record of an uninstall, so only a complete read shows what is gone. */
export function discover(api: FalconApi): FalconModule {
  return {
    id: 'software',
    label: 'Installed software (Discover)',
    provides: 'software',
    incremental: true,
    probe: () => probeList(api, APPLICATIONS, [NAMED]),
    async *read({ since }) {
      const which = since ? [NAMED, changedSince(CHANGED_AT, since)] : [NAMED];
      for await (const { records, total, missing } of readList(api, APPLICATIONS, which)) {
        const { items, rejected } = readRecords(records, application, 'id');
        yield { software: items.flatMap(toSoftware), rejected: [...rejected, ...missing], total };
      }
    },
  };
}
