import { describe, expect, it } from 'vitest';
import { classifyArticle } from './classify';

const IDS = { $A: 'CVE-2031-1111', $B: 'CVE-2031-2222', $C: 'CVE-2031-3333' };
const LETTERS = { zero_day: 'Z', exploited: 'E', mentioned: 'M' };
const fill = (text) => text.replace(/\$[ABC]/g, (name) => IDS[name]);
const read = (title, body = '') =>
  classifyArticle({ title: fill(title), body: fill(body), publishedAt: new Date('2031-06-10') });
/** One letter for each CVE, in the order of their ids. */
const kinds = (title, body) =>
  read(title, body)
    .cves.sort((a, b) => a.cveId.localeCompare(b.cveId))
    .map(({ kind }) => LETTERS[kind])
    .join('');

describe('one sentence', () => {
  it.each([
    ['Z', '$A was exploited as a zero-day.'],
    ['Z', 'Spies used $A in 0-day attacks.'],
    ['Z', 'Attackers exploited $A for weeks before a patch was available.'],
    ['Z', '$A is under active attack, and there is no fix.'],
    ['Z', 'No patch exists for $A, which is being exploited.'],
    ['Z', 'The zero-day $A may have been exploited against specific individuals.'],
    ['Z', 'In May attackers exploited $A as a zero day.'],
    ['Z', 'The vendor has not patched $A, a zero-day exploited since March.'],
    ['Z', 'A zero-day that allows code execution is being exploited and is tracked as $A.'],
    ['Z', 'The zero-day $A, which needs no user interaction, is actively exploited.'],
    ['Z', '$A was exploited in the wild prior to its disclosure.'],
    ['Z', 'First shown at Pwn2Own, the zero-day $A is now exploited in the wild.'],
    ['E', 'Attackers are exploiting $A on unpatched servers.'],
    ['E', '$A was exploited within hours of disclosure.'],
    ['E', 'CISA added $A to its KEV catalog.'],
    ['E', '$A is being exploited, but it was not a zero-day.'],
    [
      'E',
      '$A is exploited in attacks, though there is no evidence that it was used as a zero-day.',
    ],
    ['E', '$A is a zero-click flaw exploited in the wild.'],
    ['E', 'The Zero Day Initiative says that $A is exploited in the wild.'],
    ['E', '$A is exploited in versions before the fix.'],
    ['E', 'Attackers exploit $A, so update before the patch window closes.'],
    ['E', 'The vendor initially saw no exploitation of $A, but it is now exploited in attacks.'],
    ['M', '$A could be exploited to run code.'],
    ['M', 'The zero-day $A can be exploited remotely.'],
    ['M', 'The zero-day $A may be exploited by a local user.'],
    ['M', 'Successful exploitation of the zero-day $A gives root.'],
    ['M', 'By exploiting the zero-day $A, an attacker gains root.'],
    ['M', 'An attacker who exploits the zero-day $A gains root.'],
    ['M', 'An attacker who successfully exploited $A could gain root.'],
    ['M', 'A researcher published a proof of concept for the zero-day $A.'],
    ['M', 'Researchers exploited the zero-day $A in their lab.'],
    ['M', 'There is no evidence that the zero-day $A has been exploited in the wild.'],
    ['M', "The zero-day $A hasn't been exploited."],
    ['M', 'The vendor is not aware of any attacks exploiting the zero-day $A.'],
    ['M', 'Exploitation of the zero-day $A has not been observed.'],
    ['M', 'The zero-day $A is likely to be exploited soon.'],
    ['M', 'Patch the zero-day $A before hackers exploit it.'],
    ['M', 'It is unclear whether the zero-day $A was exploited.'],
    ['M', 'The zero-day $A was exploited at Pwn2Own.'],
    ['M', 'The zero-day $A is rated Exploitation More Likely.'],
    ['M', 'No known public exploitation of $A has been reported.'],
    ['ZZ', '$A and $B were chained in zero-day attacks.'],
    ['ZZ', 'Attackers exploited two zero-days, $A to get in and $B to gain root.'],
    ['MZ', 'It fixes $A, a memory leak, and $B, a zero-day exploited in attacks.'],
    ['MZ', 'It fixes $A and $B, the latter exploited as a zero-day.'],
    ['ZM', '$A is exploited as a zero-day, while $B is not exploited.'],
    ['ZM', 'The exploited zero-day $A is a variant of $B.'],
    ['ZM', 'Unlike $A, which was exploited as a zero-day, $B was found internally.'],
  ])('%s: %s', (expected, sentence) => {
    expect(kinds('Norvane advisory', sentence)).toBe(expected);
  });
});

describe('a headline and its story', () => {
  const ZERO = 'Norvane zero-day exploited in attacks';
  it.each([
    ['Z', ZERO, 'The flaw is tracked as $A.'],
    ['Z', 'Norvane patches zero-day', '$A is an overflow. It has been exploited in the wild.'],
    ['Z', 'Norvane fixes another zero-day exploited in attacks', 'The flaw is $A.'],
    ['Z', 'Norvane ships new fix after zero-day attacks', 'The flaw is $A.'],
    ['Z', 'Norvane patches zero-day; attacks are ongoing in the wild', 'It is tracked as $A.'],
    ['M', 'Norvane zero-day disclosed', 'A PoC for $A is public. It has not been exploited.'],
    ['M', ZERO, 'Correction: $A was mistakenly listed as exploited.'],
    ['M', ZERO, 'The flaw has no identifier yet. It is similar to $A.'],
    ['M', ZERO, 'The flaw has no identifier yet. The vendor also fixed $A.'],
    ['M', 'Norvane fixes zero-days exploited at Pwn2Own', 'Hackers exploited $A for a prize.'],
    ['M', 'Norvane hit by another flaw after zero-day exploitation', 'The bug is $A.'],
    [
      'E',
      'Gang exploits Norvane flaw while spies exploit Quillon zero-day',
      'Norvane bug $A is abused.',
    ],
    ['E', 'Norvane zero-day patched', 'Attackers began exploiting $A two days after the patch.'],
    ['M', 'Weekly recap: Norvane zero-day exploited, and more', 'Quillon fixed $A.'],
    ['ZM', ZERO, 'The flaw is $A. The update also fixes $B.'],
    ['ZM', ZERO, 'The flaw is $A. In March, the vendor patched $B.'],
    ['MZ', ZERO, 'The update fixes $A and $B. Only $B is exploited.'],
    ['ZM', 'Norvane zero-day $A exploited', 'The update covers $A and $B.'],
    ['ZZ', 'Two Norvane zero-days exploited', 'They are $A and $B.'],
    [
      'ZM',
      'Two Norvane zero-days fixed, one exploited',
      '$A is exploited. $B is publicly disclosed.',
    ],
    ['MM', 'Two Norvane zero-days fixed, one exploited', 'They are $A and $B.'],
    [
      'ZZM',
      'Norvane advisory',
      'These zero-days are exploited:\n$A - overflow\n$B - leak\nThe update also fixes $C.',
    ],
  ])('%s: %s / %s', (expected, title, body) => {
    expect(kinds(title, body)).toBe(expected);
  });

  it('reads a round-up flaw by flaw', () => {
    const title = 'June Patch Tuesday fixes 80 flaws and two zero-days, one exploited';
    expect(kinds(title, 'The most severe is $A.')).toBe('M');
    expect(
      kinds(
        title,
        `$A is a kernel bug. It was exploited in the wild.
        $B is a publicly disclosed zero-day.
        $C is rated critical. It is rated Exploitation More Likely.`,
      ),
    ).toBe('ZMM');
  });

  it('ignores a general remark far from the id', () => {
    const filler = 'The loader then starts a service. '.repeat(12);
    const body = `The gang exploited $A. ${filler}Such gangs have also exploited zero-days.`;
    expect(kinds('Inside a ransomware intrusion', body)).toBe('E');
  });

  it('keeps the sentence that says it, and reads ids with odd dashes', () => {
    const sentence = 'It was exploited as a zero-day by U.S. Army contractors.';
    expect(read('Advisory', `cve‑2031–123456 is an overflow. ${sentence} Update.`).cves).toEqual([
      { cveId: 'CVE-2031-123456', kind: 'zero_day', sentence, retrospective: false },
    ]);
  });
});

describe('looking back', () => {
  it.each([
    [true, '2030 zero-days in review', 'CVE-2030-1000 was exploited as a zero-day.'],
    [true, 'Inside an old campaign', 'Spies exploited CVE-2027-1000 as a zero-day.'],
    [true, 'Inside a campaign', 'Last year, spies exploited CVE-2030-1000 as a zero-day.'],
    [true, 'Norvane fixes $B', 'It is similar to CVE-2030-1000, a zero-day exploited by spies.'],
    [false, 'Norvane zero-day exploited', 'CVE-2030-1000 is being exploited.'],
    [false, 'Botnet exploits old Norvane flaw', 'It is exploiting CVE-2019-1000.'],
    [false, 'Norvane zero-day exploited', 'Spies exploited CVE-2031-1000 as a zero-day in 2029.'],
    [false, 'Norvane warns of sixth zero-day exploited in 2031', 'It is CVE-2031-1000.'],
    [false, 'Two Norvane zero-days exploited in 2031 attacks', 'One is CVE-2031-1000.'],
  ])('%s: %s / %s', (expected, title, body) => {
    const cve = read(title, body).cves.find(({ cveId }) => cveId.endsWith('-1000'));
    expect(cve?.kind).not.toBe('mentioned');
    expect(cve?.retrospective).toBe(expected);
  });
});

describe('a story that names no CVE', () => {
  it.each([
    ['Norvane zero-day exploited in attacks', ''],
    ['Norvane warns of zero-day', 'Attackers are exploiting the flaw to plant web shells.'],
    ['Hackers hit Norvane gateways', 'The flaw is exploited in the wild with no patch available.'],
    ['Ministry breached via Norvane zero-day', ''],
  ])('is reported: %s', (title, body) => {
    const reading = read(title, body);
    expect(reading.cves).toEqual([]);
    expect([title, body]).toContain(reading.unnamedZeroDay);
  });

  it.each([
    ['Hackers exploit nine zero-days', 'They won $90,000 at the hacking contest.'],
    ['Webinar: stop zero-day attacks', 'Attackers exploit zero-days every week.'],
    ['How attackers exploit zero-days', ''],
    ['Norvane launches platform against zero-day attacks', ''],
    ['Spies exploited 75 zero-days last year', ''],
    ['Researcher drops Norvane zero-day', 'A proof of concept is public.'],
    ['Norvane denies zero-day attacks', 'It says the intruders used stolen passwords.'],
    ['Norvane: attacks did not involve a zero-day', 'An old flaw was exploited.'],
    ['Norvane flaw exploited in attacks', 'It was patched in March.'],
  ])('is not reported: %s', (title, body) => {
    expect(read(title, body).unnamedZeroDay).toBeNull();
  });
});
