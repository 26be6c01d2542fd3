import { pullIndex, type IndexCursor } from '../shared/catalog';
import { MB } from '../shared/download';
import type { Source } from '../source';
import { readMetasploitIndex } from './schema';

const url =
  'https://raw.githubusercontent.com/rapid7/metasploit-framework/master/db/modules_metadata_base.json';

export const metasploit: Source<IndexCursor> = {
  id: 'metasploit',
  name: 'Metasploit Framework',
  homepage: 'https://www.metasploit.com',
  credit: 'Module metadata from the Metasploit Framework, copyright Rapid7, under BSD-3-Clause.',
  revision: 1,
  pull: pullIndex({ url, maxBytes: 64 * MB }, readMetasploitIndex),
};
