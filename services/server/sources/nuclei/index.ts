import { pullIndex, type IndexCursor } from '../shared/catalog';
import { MB } from '../shared/download';
import type { Source } from '../source';
import { readNucleiIndex } from './schema';

const url = 'https://raw.githubusercontent.com/projectdiscovery/nuclei-templates/main/cves.json';

export const nuclei: Source<IndexCursor> = {
  id: 'nuclei',
  name: 'Nuclei Templates',
  homepage: 'https://github.com/projectdiscovery/nuclei-templates',
  credit: 'Template metadata from nuclei-templates, copyright ProjectDiscovery, under MIT.',
  revision: 1,
  pull: pullIndex({ url, maxBytes: 32 * MB }, readNucleiIndex),
};
