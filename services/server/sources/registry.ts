import { cvelist } from './cvelist';
import { epss } from './epss';
import { euvd } from './euvd';
import { exploitdb } from './exploitdb';
import { github } from './github';
import { kev } from './kev';
import { metasploit } from './metasploit';
import { msrc } from './msrc';
import { NEWS_SOURCES } from './news';
import { nuclei } from './nuclei';
import { nvd } from './nvd';
import { redhat } from './redhat';
import type { Source } from './source';

export const SOURCES: Source[] = [
  nvd,
  cvelist,
  kev,
  epss,
  github,
  msrc,
  redhat,
  euvd,
  exploitdb,
  metasploit,
  nuclei,
  ...NEWS_SOURCES,
];
