import { expect, test } from 'vitest';
import { livenessOf, sensorRule, type SensorBuild } from './fleet';
import { DAY, shift } from './time';

const now = new Date('2026-03-10T12:00:00Z');

test.each([
  [-1000, 'online'],
  [DAY, 'online'],
  [DAY + 1, 'recently_offline'],
  [7 * DAY - 1, 'recently_offline'],
  [7 * DAY, 'stale'],
])('a host silent for %d ms is %s', (silence, liveness) => {
  expect(livenessOf(shift(now, -silence), now)).toBe(liveness);
});

test('a host that was never seen is stale', () => {
  expect(livenessOf(null, now)).toBe('stale');
});

const BUILDS: SensorBuild[] = [
  { platform: 'Windows', version: '7.12.20709', tag: 'n' },
  { platform: 'Windows', version: '7.10.20403', tag: 'n-2' },
  { platform: 'Windows', version: '7.04.17603', tag: 'lts' },
  { platform: 'Mac', version: '7.08.19504', tag: 'n-2' },
];

test.each([
  ['Windows', '7.10.20001.0', false],
  ['Windows', '7.9.19607.0', true],
  ['Windows', '7.09.19607.0', true],
  ['Windows', '6.58.17212.0', true],
  ['Windows', '7.4.17603.0', false],
  ['Windows', '8.0.1.0', false],
  ['Mac', '7.09.19607.0', false],
  ['Mac', '7.04.17603.0', true],
  ['Windows', '0.0.0000.0', false],
  ['Windows', null, false],
  ['Android', '1.2.3', false],
])('a %s sensor %s is outdated: %s', (platform, version, outdated) => {
  const rule = sensorRule(BUILDS, []);
  expect([rule.isOutdated({ platform, version }), rule.isEstimate]).toEqual([outdated, false]);
});

test("without the vendor's builds, each platform's newest sensor stands for N", () => {
  const fleet = [
    ...['7.30.1.0', '7.28.1.0', '7.27.1.0'].map((version) => ({ platform: 'Windows', version })),
    { platform: 'Linux', version: '7.20.1.0' },
  ];
  const rule = sensorRule([], fleet);
  expect(fleet.map(rule.isOutdated)).toEqual([false, false, true, false]);
  expect(rule.isEstimate).toBe(true);
});
