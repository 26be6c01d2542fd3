import { z } from 'zod';
import type { AssetRef } from '../connector';
import { identifier, lenient, text } from '../records';

export const project = z.object({
  id: identifier,
  attributes: lenient(z.object({ name: text, type: text })),
  relationships: lenient(
    z.object({
      target: z.object({
        data: z.object({ id: identifier, attributes: lenient(z.object({ display_name: text })) }),
      }),
    }),
  ),
});

/** One scanned manifest or image. `format` is that of its packages, or '' when it is not known. */
export type Project = { repository: AssetRef; name: string; format: string };

const TYPES_BY_FORMAT = {
  npm: ['npm', 'yarn', 'yarn-workspace', 'pnpm'],
  pypi: ['pip', 'pipenv', 'poetry'],
  maven: ['maven', 'gradle', 'sbt'],
  nuget: ['nuget', 'paket'],
  gem: ['rubygems'],
  go: ['gomodules', 'golang', 'golangdep', 'govendor'],
  composer: ['composer'],
  deb: ['deb'],
  rpm: ['rpm'],
  apk: ['apk'],
};

export function toProject({ id, attributes, relationships }: z.output<typeof project>): Project {
  const target = relationships?.target.data;
  const name = attributes?.name || id;
  const type = attributes?.type ?? '';
  return {
    repository: {
      externalId: target?.id ?? id,
      name: target?.attributes?.display_name || name,
      type: 'repo',
    },
    name,
    format: Object.entries(TYPES_BY_FORMAT).find(([, types]) => types.includes(type))?.[0] ?? '',
  };
}

/** For an issue of a cloud environment, or of a project made after the list was read. */
export function unlistedProject(id: string): Project {
  const name = `Snyk project ${id}`;
  return { repository: { externalId: id, name, type: 'repo' }, name, format: '' };
}
