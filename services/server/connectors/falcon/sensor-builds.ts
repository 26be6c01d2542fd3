import { z } from 'zod';
import type { SensorBuild } from '../connector';
import { lenient, readRecords } from '../records';
import type { FalconApi, FalconModule } from './api';

/** As hosts spell them. */
const PLATFORMS = ['Windows', 'Mac', 'Linux'];
const TAGS = ['n', 'n-1', 'n-2'] as const;

const build = z.object({
  build: z.string(),
  sensor_version: z.string().regex(/^\d+\.\d+/),
  is_lts_build: lenient(z.boolean()),
});

function toBuilds(platform: string, record: z.output<typeof build>): SensorBuild[] {
  const version = record.sensor_version.replace(/[^\d.].*/s, '');
  const tags: SensorBuild['tag'][] = TAGS.filter((tag) => record.build.includes(`|${tag}|`));
  if (record.is_lts_build || record.sensor_version.includes('LTS')) tags.push('lts');
  return tags.map((tag) => ({ platform, version, tag }));
}

export function sensorBuilds(api: FalconApi): FalconModule {
  const list = (platform: string) =>
    api.call({
      scope: 'Sensor update policies',
      optional: true,
      path: '/policy/combined/sensor-update-builds/v1',
      query: { platform: platform.toLowerCase(), stage: 'prod' },
    });
  return {
    id: 'sensor_builds',
    label: 'Sensor versions',
    provides: 'sensorBuilds',
    incremental: false,
    probe: () => list('Windows'),
    async *read() {
      const builds: SensorBuild[] = [];
      const rejected = [];
      for (const platform of PLATFORMS) {
        const read = readRecords((await list(platform)).resources, build, 'build');
        builds.push(...read.items.flatMap((record) => toBuilds(platform, record)));
        rejected.push(...read.rejected);
      }
      yield { sensorBuilds: builds, rejected };
    },
  };
}
