import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DAY } from '@/lib/domain/time';
import { NEWS_SOURCE_IDS } from '@/lib/domain/vocabulary';
import { collect, startUpstream } from '@/tests/support/upstream';
import { NEWS_SOURCES } from './index';

let upstream;
beforeAll(async () => void (upstream = await startUpstream()));
afterAll(() => upstream.close());

async function pull(id, from = null): Promise<any> {
  const source = NEWS_SOURCES.find((one) => one.id === id)!;
  return (await collect(source.pull(upstream.io, from)))[0];
}

function pullXml(xml, from = null) {
  upstream.standIn.news.serve('talos', xml);
  return pull('talos', from).finally(() => upstream.standIn.news.serve('talos', null));
}

const rss = (...items) =>
  `<rss version="2.0" xmlns:dc="http://purl.org/dc/elements/1.1/"><channel><title>Synthetic</title>${items.join('')}</channel></rss>`;
const item = (fields = {}) =>
  `<item>${Object.entries({
    title: 'Norvane zero-day exploited',
    link: 'https://news.test/a',
    pubDate: 'Mon, 02 Mar 2026 10:00:00 GMT',
    description: 'It is CVE-2026-1111.',
    ...fields,
  })
    .map(([name, value]) => (value ? `<${name}>${value}</${name}>` : ''))
    .join('')}</item>`;

describe("the stand-in's sites", () => {
  it.each(NEWS_SOURCE_IDS)('%s has recent items, and nothing new on a second read', async (id) => {
    const page = await pull(id);
    expect(page.rejected).toEqual([]);
    expect(page.claims.length).toBeGreaterThan(0);
    expect(upstream.clock.now() - Date.parse(page.newestAt)).toBeLessThan(DAY);
    expect(await pull(id, JSON.parse(JSON.stringify(page.next)))).toBeUndefined();
  });

  it('call exactly the zero-days of the world zero-days', async () => {
    const pages = await Promise.all(NEWS_SOURCE_IDS.map((id) => pull(id)));
    const of = (kind) =>
      new Set(
        pages.flatMap((p) => p.claims).flatMap((c) => (c.report.kind === kind ? c.cveId : [])),
      );
    expect(of('zero_day')).toEqual(new Set(['CVE-2099-0001', 'CVE-2099-0005']));
    expect(of('exploited')).toContain('CVE-2099-0002');
    expect(pages.flatMap((p) => p.reports).map((r) => r.title)).toEqual([
      'Halvern Mail Gateway Zero-Day Exploited in Attacks',
    ]);
  });

  it('report a zero-day published later, and only that', async () => {
    const { next } = await pull('bleepingcomputer');
    upstream.standIn.world.publish({
      id: 'CVE-2099-7777',
      zeroDayReportedAt: upstream.clock.now(),
    });
    expect((await pull('bleepingcomputer', next)).claims).toMatchObject([
      { cveId: 'CVE-2099-7777', report: { kind: 'zero_day' } },
    ]);
  });
});

describe('an edited article', () => {
  it('replaces and withdraws what it said', async () => {
    let { next } = await pull('securityweek');
    const edit = async (body) => {
      const title = 'Norvane zero-day exploited';
      upstream.standIn.news.post({ site: 'securityweek', slug: 'edited', title, body });
      const page = await pull('securityweek', next);
      next = page.next;
      return [
        ...page.claims.map((c) => `${c.cveId} ${c.withdrawn ? 'withdrawn' : c.report.kind}`),
        ...page.reports.map((r) => (r.withdrawn ? 'report withdrawn' : 'report')),
      ];
    };
    expect(await edit('No id yet.')).toEqual(['report']);
    expect(await edit('It is CVE-2026-1111.')).toEqual([
      'CVE-2026-1111 zero_day',
      'report withdrawn',
    ]);
    expect(await edit('It is CVE-2026-2222.')).toEqual([
      'CVE-2026-1111 withdrawn',
      'CVE-2026-2222 zero_day',
    ]);
    expect(await edit('Correction: CVE-2026-2222 was not exploited.')).toEqual([
      'CVE-2026-2222 mentioned',
    ]);
  });

  it('moves its claims when its link changes, even after a time out of the feed', async () => {
    const first = await pullXml(rss(item({ guid: '7' })));
    const gone = await pullXml(rss(), first.next);
    expect(gone.claims).toEqual([]);
    const back = await pullXml(rss(item({ guid: '7', link: 'https://news.test/b' })), gone.next);
    expect(back.claims).toMatchObject([
      { ref: 'https://news.test/a', withdrawn: true },
      { ref: 'https://news.test/b', report: { kind: 'zero_day' } },
    ]);
  });
});

describe('reading a feed', () => {
  it('reads Atom', async () => {
    const page = await pullXml(`<feed xmlns="http://www.w3.org/2005/Atom"><entry><id>tag:1</id>
      <title>Norvane &amp; Quillon</title><published>2026-03-02T05:00:00-05:00</published>
      <link rel="replies" href="https://news.test/c"/><link href="https://news.test/a"/>
      <content type="html">&lt;p&gt;CVE&amp;#8209;2026-1111 was &lt;b&gt;exploited&lt;/b&gt;.&lt;/p&gt;</content>
      </entry></feed>`);
    expect(page.claims).toMatchObject([{ cveId: 'CVE-2026-1111', url: 'https://news.test/a' }]);
    expect(page.claims[0].report).toEqual({
      kind: 'exploited',
      at: '2026-03-02T10:00:00.000Z',
      title: 'Norvane & Quillon',
      sentence: 'CVE-2026-1111 was exploited.',
    });
  });

  it('reads a table of a retrospective row by row', async () => {
    const description = `<![CDATA[<table><tr><td><p>CVE-2021-1111</p></td><td><p>Exploited as a zero-day</p></td></tr>
      <tr><td>CVE-2021-2222</td><td>Not exploited</td></tr></table>]]>`;
    const { claims } = await pullXml(rss(item({ title: 'A year in review', description })));
    expect(claims.map(({ report }) => [report.kind, report.retrospective])).toEqual([
      ['zero_day', true],
      ['mentioned', undefined],
    ]);
  });

  it.each([
    ['', /is empty/],
    ['<!DOCTYPE html><html><body>Just a moment</body></html>', /web page/],
    [rss(item()).slice(0, -20), /not a complete/],
    ['{"items":[]}', /not a complete/],
    [rss('<item><title>a</title></item>'.repeat(1001)), /limit of 1000 items/],
    [' '.repeat(17 * 2 ** 20), /limit of 16 MB/],
  ])('fails on bad body %#', async (xml, message) => {
    await expect(pullXml(xml)).rejects.toMatchObject({
      kind: 'bad-response',
      message: expect.stringMatching(message),
    });
  });

  it.each([
    [{ link: 'javascript:alert(1)' }, /no http or https link/],
    [{ link: '' }, /no http or https link/],
    [{ pubDate: '01/02/2026' }, /"01\/02\/2026" cannot be read/],
    [{ description: '&lt;div>'.repeat(40_001) }, /40000 HTML elements/],
    [{ description: 'a'.repeat(1_000_001) }, /over the limit/],
  ])('rejects bad item %# and keeps the rest', async (fields, reason) => {
    const page = await pullXml(rss(item({ link: 'https://news.test/bad', ...fields }), item()));
    expect(page.rejected).toMatchObject([{ reason: expect.stringMatching(reason) }]);
    expect(page.claims).toMatchObject([{ url: 'https://news.test/a' }]);
  });

  it.each([
    { 'dc:creator': 'Sponsored by Norvane' },
    { category: 'Sponsored' },
    { title: '[Sponsored] Act now' },
  ])('skips %j', async (fields) => expect((await pullXml(rss(item(fields)))).claims).toEqual([]));

  it('keeps words, drops markup, and expands no declared entity', async () => {
    const title = 'R&D <![CDATA[<script>run()</script><b>flaw</b>]]> &secret;';
    const page = await pullXml(
      `<!DOCTYPE rss [<!ENTITY secret "expanded">]>${rss(item({ title }))}`,
    );
    expect(page.claims[0].report.title).toBe('R&D flaw &secret;');
  });

  it('refuses a feed that declares an external entity', async () => {
    const xml = `<!DOCTYPE rss [<!ENTITY x SYSTEM "${upstream.standIn.url}/entity">]>${rss(item({ title: '&x;' }))}`;
    await expect(pullXml(xml)).rejects.toMatchObject({ kind: 'bad-response' });
  });

  it.each(['', 'Mon, 02 Mar 2201 10:00:00 GMT'])(
    'dates %j at the time of reading',
    async (pubDate) => {
      const { claims } = await pullXml(rss(item({ pubDate })));
      expect(Math.abs(Date.parse(claims[0].report.at) - upstream.clock.now())).toBeLessThan(DAY);
    },
  );
});
