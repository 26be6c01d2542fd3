import { gzipSync } from 'node:zlib';
import type { FastifyInstance } from 'fastify';
import { cached, type FeedData } from '../data';
import { fileOf, sendFile } from './reply';

const RAW = '/raw.githubusercontent.com';
const CVE_LIST = `${RAW}/CVEProject/cvelistV5/main/cves`;
const EPSS = '/epss.empiricalsecurity.com';
const TEXT = 'text/plain; charset=utf-8';

/** Serves the sources that are plain files. Returns a function that builds them ahead of time. */
export function serveFiles(app: FastifyInstance, data: FeedData): () => void {
  const texts: [string, () => string, string?][] = [
    ['/www.cisa.gov/sites/default/files/feeds/known_exploited_vulnerabilities.json', data.kev],
    [`${RAW}/cisagov/kev-data/develop/known_exploited_vulnerabilities.json`, data.kev, TEXT],
    [`${CVE_LIST}/deltaLog.json`, data.deltaLog, TEXT],
    ['/gitlab.com/exploit-database/exploitdb/-/raw/main/files_exploits.csv', data.exploitdb, TEXT],
    [
      `${RAW}/rapid7/metasploit-framework/master/db/modules_metadata_base.json`,
      data.metasploit,
      TEXT,
    ],
    [`${RAW}/projectdiscovery/nuclei-templates/main/cves.json`, data.nuclei, TEXT],
  ];
  const files = texts.map(([url, text, type]) => {
    const file = cached(data.version, () => fileOf(text(), type));
    app.get(url, (_request, reply) => sendFile(reply, file()));
    return file;
  });

  const epss = cached(data.version, () => {
    const { day, csv } = data.epss();
    const file = fileOf(gzipSync(csv, { level: 1 }), 'binary/octet-stream');
    return { name: `epss_scores-${day}.csv.gz`, file };
  });
  app.get<{ Params: { name: string } }>(`${EPSS}/:name`, ({ params }, reply) => {
    const { name, file } = epss();
    if (params.name === 'epss_scores-current.csv.gz') return reply.redirect(name);
    return params.name === name ? sendFile(reply, file) : reply.status(404).send();
  });

  app.get<{ Params: { '*': string } }>(`${CVE_LIST}/*`, ({ params }, reply) => {
    const [, year, folder, id = '', idYear, thousands] =
      /^(\d{4})\/(\d+)xxx\/(CVE-(\d{4})-(\d+)\d{3})\.json$/.exec(params['*']) ?? [];
    const record = year === idYear && folder === String(Number(thousands)) && data.cveRecord(id);
    return record
      ? sendFile(reply, fileOf(record, TEXT))
      : reply.status(404).send('404: Not Found');
  });

  return () => [...files, epss].forEach((make) => make());
}
