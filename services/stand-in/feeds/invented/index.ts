import { DAY, shift, utcDay } from '@/lib/domain/time';
import type { InventedCve, World } from '../../world';
import { cached, once, type FeedData } from '../data';
import { githubAdvisoryOf, msrcMonthsOf, redhatRowOf } from './advisories';
import { cveRecordOf, deltaLogOf } from './cve-list';
import * as exploitation from './exploitation';
import { nvdRecordOf } from './nvd';
import { changedAt, numberOf } from './wording';

/**
 * Synthetic records in each source's format. `epssDay` counts the days by which the EPSS file has
 * moved on; each moves the score of every generated CVE.
 */
export function inventedData(world: World, epssDay: () => number): FeedData {
  const generated = once(() =>
    Array.from({ length: world.generatedCount }, (_, index) => world.generated(index)),
  );
  const version = () => {
    const unpublished = [...world.written.values()].filter((cve) => cve.publishedAt > world.now());
    return `${world.version}-${unpublished.length}`;
  };
  const current = <T>(make: () => T) => cached(version, make);
  const all = current(() => [
    ...world.written.values(),
    ...generated().filter((cve) => !world.written.has(cve.id)),
  ]);
  const published = current(() => {
    const now = world.now();
    return all().filter((cve) => cve.publishedAt <= now);
  });
  const changedWithin = (days: number) => {
    const since = shift(world.startedAt, -days * DAY);
    return published().filter((cve) => changedAt(cve) >= since);
  };
  /** Each advisory source covers a share of the recent CVEs. */
  const share = (remainder: number) => (cve: InventedCve) => numberOf(cve) % 8 === remainder;
  const listed = () => all().filter((cve): cve is exploitation.ListedCve => !!cve.kevAddedAt);
  const withExploit = (kind: InventedCve['exploit']) => all().filter((cve) => cve.exploit === kind);

  const drifted = (cve: InventedCve): InventedCve =>
    cve.epss === null || world.written.has(cve.id)
      ? cve
      : { ...cve, epss: Number(Math.min(1, cve.epss * 1.05 ** epssDay()).toFixed(5)) };

  return {
    version: () => `${version()}-${epssDay()}`,
    nvd: current(() => published().map(nvdRecordOf)),
    kev: () => exploitation.kevCatalogOf(listed(), shift(world.startedAt, world.version)),
    epss() {
      const scoredAt = shift(world.startedAt, epssDay() * DAY);
      return { day: utcDay(scoredAt), csv: exploitation.epssFileOf(all().map(drifted), scoredAt) };
    },
    deltaLog: () => deltaLogOf(changedWithin(30)),
    cveRecord(id) {
      const cve = world.find(id);
      return cve && cve.publishedAt <= world.now() ? cveRecordOf(cve) : undefined;
    },
    github: current(() => changedWithin(120).filter(share(0)).map(githubAdvisoryOf)),
    msrc: current(() =>
      msrcMonthsOf(
        changedWithin(120).filter((cve) => cve.vendor === 'Microsoft' || share(6)(cve)),
        world.now(),
      ),
    ),
    redhat: current(() => changedWithin(120).filter(share(7)).map(redhatRowOf)),
    euvd: current(() => listed().map(exploitation.euvdItemOf)),
    exploitdb: () => exploitation.exploitDbIndexOf(withExploit('poc')),
    metasploit: () => exploitation.metasploitIndexOf(withExploit('mature')),
    nuclei: () =>
      exploitation.nucleiIndexOf(withExploit('poc').filter((cve) => numberOf(cve) % 2 === 0)),
  };
}
