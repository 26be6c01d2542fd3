import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { cpeConfigurationSchema, cve5ProductSchema } from '@/lib/matching/affected';
import { createMatcher } from '@/lib/matching/matcher';
import { compareDeb } from '@/lib/matching/versions/deb';
import { compareDotted } from '@/lib/matching/versions/dotted';
import { compareMaven } from '@/lib/matching/versions/maven';
import { comparePypi } from '@/lib/matching/versions/pypi';
import { compareRpm } from '@/lib/matching/versions/rpm';
import { compareNuget, compareSemver } from '@/lib/matching/versions/semver';
import { corpusPath } from '../support/corpus';

const lines = (file) =>
  readFileSync(corpusPath('matching', file), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

const records = new Map();
for (const { cveMetadata, containers } of lines('records.cve5.jsonl')) {
  const products = (list) =>
    list.flatMap(({ affected = [] }) => affected).map((one) => cve5ProductSchema.parse(one));
  records.set(cveMetadata.cveId, {
    cna: products([containers.cna]),
    adp: products(containers.adp ?? []),
  });
}
for (const { id, configurations = [] } of lines('records.nvd.jsonl'))
  records.set(id, {
    ...records.get(id),
    cpe: configurations.map((one) => cpeConfigurationSchema.parse(one)),
  });

function judged(matcher) {
  return lines('cases.jsonl').map((one) => {
    const verdict = matcher.match(
      matcher.software(one.software),
      matcher.record(records.get(one.cve)),
    );
    return { ...one, verdict, badge: verdict?.level === 'likely' };
  });
}

const isDistro = ({ software }) => ['deb', 'rpm', 'pacman'].includes(software.format);
const brief = ({ id, cve, software, verdict }) =>
  `${id} ${cve} ${software.name} ${software.version}: ${verdict?.level} ${verdict?.reason}`;

function score(label, cases) {
  const badged = cases.filter(({ badge }) => badge);
  const wanted = cases.filter((one) => one.affected && !isDistro(one));
  const precision = badged.filter(({ affected }) => affected).length / badged.length;
  const recall = wanted.filter(({ badge }) => badge).length / wanted.length;
  const possible = cases.filter(({ verdict }) =>
    ['possible', 'unverified'].includes(verdict?.level),
  );
  console.log(
    `${label}: ${cases.length} cases, precision ${precision.toFixed(3)} of ${badged.length}, ` +
      `recall ${recall.toFixed(3)} of ${wanted.length}, ${possible.length} possible`,
  );
  return { precision, recall };
}

describe('the labelled cases', () => {
  const all = judged(createMatcher());
  const decidable = all.filter((one) => one.decidable);

  test('badges reach a precision of 0.98 and a recall of 0.90', () => {
    expect(decidable).toHaveLength(154);
    const isModel = ({ origin }) => origin.startsWith('model-labelled');
    score(
      'from public tests and issues',
      decidable.filter((one) => !isModel(one)),
    );
    score('model-labelled', decidable.filter(isModel));
    console.log(
      decidable
        .filter((one) => one.badge !== one.affected)
        .map(brief)
        .join('\n'),
    );
    const { precision, recall } = score('all', decidable);
    expect(precision).toBeGreaterThanOrEqual(0.98);
    expect(recall).toBeGreaterThanOrEqual(0.9);
  });

  test('an affected distribution package is at least possible', () => {
    const missed = decidable.filter(
      (one) =>
        one.affected && isDistro(one) && !['likely', 'possible'].includes(one.verdict?.level),
    );
    expect(missed.map(brief)).toEqual([]);
  });

  test('a record too vague to decide gets no confident wrong answer', () => {
    const wrong = all.filter(
      (one) => !one.decidable && one.verdict?.level === (one.affected ? 'outside' : 'likely'),
    );
    expect(wrong.map(brief)).toEqual([]);
  });

  test('the general rules do most of the work without any alias', () => {
    const bare = judged(createMatcher({ products: [], vendors: [] })).filter(
      (one) => one.decidable,
    );
    const { precision, recall } = score('no aliases', bare);
    expect(precision).toBeGreaterThanOrEqual(0.98);
    expect(recall).toBeGreaterThanOrEqual(0.65);
  });
});

test.each([
  ['deb', compareDeb],
  ['rpm', compareRpm],
  ['maven', compareMaven],
  ['pypi', comparePypi],
  ['semver', compareSemver],
  ['nuget', compareNuget],
  ['openssl', compareDotted],
])('the %s ordering vectors hold in both directions', (scheme, compare) => {
  const ORDER = { '<': [-1, 1], '=': [0, 0], '>': [1, -1] };
  const wrong = lines(`versions/${scheme}.jsonl`)
    .map(({ a, op, b }) => ({ a, op, b, got: [compare(a, b), compare(b, a)] }))
    .filter(({ op, got }) => String(got) !== String(ORDER[op]));
  expect(wrong.map(({ a, op, b, got }) => `${a} ${op} ${b}: ${got}`)).toEqual([]);
});
