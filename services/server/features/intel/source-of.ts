import type { SourceId } from '@/lib/domain/vocabulary';
import { SOURCES } from '../../sources/registry';
import type { Source } from '../../sources/source';

export function sourceOf(id: SourceId): Source {
  const source = SOURCES.find((known) => known.id === id);
  if (!source) throw new Error(`The source ${id} has no adapter`);
  return source;
}
