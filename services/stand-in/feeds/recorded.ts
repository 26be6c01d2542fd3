import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { parseTar } from 'nanotar';
import { FIRST_NVD_YEAR, once, type FeedData, type NvdRecord } from './data';

export type RecordedChoice = {
  /** The version of the KEV catalog, such as 2025.08.25; the newest by default. */
  kevCatalog?: string;
  /** `published` serves only the `published-*` files of NVD. */
  nvdFiles?: 'all' | 'published';
};

type NvdEntry = { cve: { id: string; lastModified: string } };
type LogRun = { new: { cveId: string }[]; updated: { cveId: string }[] };

/** The texts in a file: one, or an archive's many. */
function textsOf(file: string): string[] {
  const bytes = file.endsWith('.gz') ? gunzipSync(readFileSync(file)) : readFileSync(file);
  if (!file.endsWith('.tar.gz')) return [bytes.toString()];
  return parseTar(new Uint8Array(bytes)).flatMap((entry) =>
    entry.name.endsWith('.json') ? entry.text : [],
  );
}

/** The newest version of each CVE, in the file of its id's year, as NVD divides them. */
function newestNvdRecords(texts: string[]): NvdRecord[] {
  const records = new Map<string, NvdRecord>();
  for (const text of texts) {
    for (const entry of JSON.parse(text).vulnerabilities as NvdEntry[]) {
      const { id, lastModified } = entry.cve;
      const modifiedAt = Date.parse(`${lastModified}Z`);
      if (modifiedAt <= (records.get(id)?.modifiedAt ?? 0)) continue;
      const json = JSON.stringify(entry);
      const year = Math.max(FIRST_NVD_YEAR, Number(id.slice(4, 8)));
      records.set(id, { id, year, modifiedAt, json: () => json });
    }
  }
  return [...records.values()];
}

function newestCveRecords(texts: string[]): Map<string, string> {
  const records = texts.map((text) => {
    const { cveId, dateUpdated = '' } = JSON.parse(text).cveMetadata as Record<string, string>;
    return { cveId: String(cveId), dateUpdated, text };
  });
  records.sort((a, b) => a.dateUpdated.localeCompare(b.dateUpdated));
  return new Map(records.map(({ cveId, text }) => [cveId, text]));
}

/** Real records from a folder with one subfolder for each source. */
export function recordedData(corpus: string, choice: RecordedChoice): FeedData {
  const filesIn = (folder: string, pattern: RegExp) =>
    readdirSync(path.join(corpus, folder))
      .filter((name) => pattern.test(name))
      .sort()
      .map((name) => path.join(corpus, folder, name));
  const read = (folder: string, pattern: RegExp) => filesIn(folder, pattern).flatMap(textsOf);
  const last = (folder: string, pattern: RegExp) => {
    const [text] = filesIn(folder, pattern).slice(-1).flatMap(textsOf);
    if (text === undefined) throw new Error(`${corpus} has no ${folder} file like ${pattern}`);
    return text;
  };
  const cveRecords = once(() => newestCveRecords(read('cve5', /^(records-|CVE-)/)));

  return {
    version: () => choice.kevCatalog ?? '',
    nvd: once(() =>
      newestNvdRecords(
        read('nvd', choice.nvdFiles === 'published' ? /^published-/ : /\.(json|gz)$/),
      ),
    ),
    kev: () => last('kev', new RegExp(`^kev-${choice.kevCatalog ?? ''}`)),
    epss() {
      const csv = last('epss', /\.csv\.gz$/);
      return { day: /score_date:([\d-]{10})/.exec(csv)?.[1] ?? '', csv };
    },
    deltaLog() {
      // Most of the records that the log names were not recorded with it.
      const held = (items: LogRun['new']) => items.filter(({ cveId }) => cveRecords().has(cveId));
      const runs = JSON.parse(last('cve5', /^deltaLog/)) as LogRun[];
      return JSON.stringify(
        runs.map((run) => ({ ...run, new: held(run.new), updated: held(run.updated) })),
      );
    },
    cveRecord: (id) => cveRecords().get(id),
    github: once(() => read('ghsa', /\.json$/).flatMap((text) => JSON.parse(text))),
    msrc: once(() =>
      read('msrc', /^cvrf-.*\.json/).map((text) => {
        const tracking = JSON.parse(text).DocumentTracking;
        return {
          id: tracking.Identification.ID.Value,
          firstReleased: tracking.InitialReleaseDate,
          lastReleased: tracking.CurrentReleaseDate,
          json: () => text,
        };
      }),
    ),
    redhat: once(() => JSON.parse(last('redhat', /^cve-list/))),
    euvd: once(() => JSON.parse(last('euvd', /^search-/)).items),
    exploitdb: () => last('exploitdb', /\.csv$/),
    metasploit: () => last('metasploit', /^modules_/),
    nuclei: () => last('nuclei', /^cves/),
  };
}
