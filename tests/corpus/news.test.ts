import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { classifyArticle } from '@/lib/domain/news-text/classify';
import { NEWS_SOURCES } from '@/services/server/sources/news';
import { textOfHtml } from '@/services/server/sources/news/html';
import { corpusPath } from '../support/corpus';
import { collect, startUpstream } from '../support/upstream';

const itemsOf = (name) =>
  readFileSync(corpusPath('news', name), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
const read = ({ title, summary, published }) =>
  classifyArticle({ title, body: textOfHtml(summary), publishedAt: new Date(published) });

function score(withBorderline) {
  const pairs = itemsOf('labelled.jsonl').flatMap((item) => {
    const { cves } = read(item);
    return Object.entries(item.labels)
      .filter(([id]) => withBorderline || !item.borderline?.includes(id))
      .map(([id, label]) => ({ label, kind: cves.find(({ cveId }) => cveId === id)?.kind }));
  });
  const found = pairs.filter(({ kind }) => kind === 'zero_day');
  const right = found.filter(({ label }) => label === 'zero_day').length;
  return {
    pairs: pairs.length,
    precision: right / found.length,
    recall: right / pairs.filter(({ label }) => label === 'zero_day').length,
    sameKind: pairs.filter(({ label, kind }) => label === kind).length / pairs.length,
  };
}

describe('the text rules', () => {
  it('find zero-days in the model-labelled items', () => {
    const clear = score(false);
    console.table({ clear, 'with borderline': score(true) });
    expect(clear.precision).toBeGreaterThanOrEqual(0.95);
    expect(clear.recall).toBeGreaterThanOrEqual(0.9);
  });

  it('report nothing from a contest', () => {
    const readings = itemsOf('pwn2own-no-cve.jsonl').map(read);
    expect(readings).toEqual(Array(19).fill({ cves: [], unnamedZeroDay: null }));
  });

  it('read every unlabelled item, with evidence for each claim', () => {
    const cves = itemsOf('unlabelled.jsonl').flatMap((item) => read(item).cves);
    expect(cves.length).toBeGreaterThan(0);
    expect(cves.filter(({ sentence }) => !sentence)).toEqual([]);
  });
});

describe('the captured feeds', () => {
  const CAPTURED = {
    bleepingcomputer: { items: 12, cves: 0 },
    securityweek: { items: 10, cves: 0 },
    // One more id is only in a mistyped link address.
    cisa: { items: 10, cves: 71 },
    thehackernews: { items: 3, cves: 2 },
  };
  let upstream;
  beforeAll(async () => {
    upstream = await startUpstream({ corpus: corpusPath(), at: new Date('2026-11-25') });
  });
  afterAll(() => upstream.close());
  const pull = async (id): Promise<any> =>
    (await collect(NEWS_SOURCES.find((one) => one.id === id)!.pull(upstream.io, null)))[0];

  it.each(NEWS_SOURCES.map(({ id }) => id))('%s is read whole', async (id) => {
    const { claims, rejected, next } = await pull(id);
    expect(rejected).toEqual([]);
    expect({ items: next.seen.length, cves: new Set(claims.map((c) => c.cveId)).size }).toEqual(
      CAPTURED[id] ?? { items: 0, cves: 0 },
    );
  });

  it('give no zero-day for a headline about another flaw', async () => {
    const { claims } = await pull('thehackernews');
    expect(claims.map(({ report }) => report.kind)).toEqual(['mentioned', 'exploited']);
  });

  it("make nothing current from CISA's yearly review", async () => {
    const { claims } = await pull('cisa');
    const attacks = claims
      .map(({ report }) => report)
      .filter(({ title, kind }) => title.includes('Routinely') && kind !== 'mentioned');
    expect(attacks.filter(({ retrospective }) => !retrospective)).toEqual([]);
  });
});
