// All records here are synthetic.
import { expect, it } from 'vitest';
import { readNucleiIndex } from './schema';

const line = (ID) => JSON.stringify({ ID, Info: { Name: 'A check' }, file_path: `${ID}.yaml` });

it('drops a broken line, unless it is the last', () => {
  const lines = [line('CVE-2099-1001'), '{"ID":"CVE-2099-1002', line('CVE-2099-1003')];
  const { items, rejected } = readNucleiIndex(`${lines.join('\r\n')}\r\n`, new Date());
  expect(items.map(({ cveId }) => cveId)).toEqual(['CVE-2099-1001', 'CVE-2099-1003']);
  expect(rejected).toEqual([{ ref: 'CVE-2099-1002', reason: 'not valid JSON' }]);
  expect(() => readNucleiIndex(lines.slice(0, 2).join('\n'), new Date())).toThrow('cut off');
});
