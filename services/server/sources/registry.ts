import { epss } from './epss';
import { kev } from './kev';
import { NEWS_SOURCES } from './news';
import { nvd } from './nvd';
import type { Source } from './source';

export const SOURCES: Source[] = [nvd, kev, epss, ...NEWS_SOURCES];
