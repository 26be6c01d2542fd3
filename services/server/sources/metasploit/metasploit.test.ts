// All records here are synthetic.
import { expect, it } from 'vitest';
import { readMetasploitIndex } from './schema';

it('counts only an exploit module as mature', () => {
  const references = ['MSB-MS99-001', 'CVE-2099-1001', 'URL-https://a.example/CVE-2099-1002'];
  const modules = ['exploit', 'auxiliary', 'post'].map((type) => [
    type,
    { type, fullname: `${type}/x`, disclosure_date: null, references },
  ]);
  const { items } = readMetasploitIndex(JSON.stringify(Object.fromEntries(modules)));
  expect(items.map(({ cveId, ref, exploit }) => [cveId, ref, exploit.maturity])).toEqual([
    ['CVE-2099-1001', 'exploit/x', 'mature'],
    ['CVE-2099-1001', 'auxiliary/x', 'poc'],
    ['CVE-2099-1001', 'post/x', 'poc'],
  ]);
});
