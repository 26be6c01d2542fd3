import { placeAmongBuilds } from './distro-builds';
import type { Installed } from './installed';
import type { Listed } from './listed';
import { PLATFORM_LABELS } from './platforms';
import { place, type Placement } from './ranges';
import { claimsHarm } from './records';
import { AUTHORS, type Author } from './records/statement';

export type Judgement = {
  /**
   * `unverified` is a firm identity with no readable range or version; `gradeOf` says what it is
   * worth. `outside` is the same product at a version, or on a platform, that the record leaves out.
   */
  level: 'likely' | 'unverified' | 'possible' | 'outside';
  why: string;
  /** The record gives no version that could be compared. */
  vague?: true;
};

type Opinion = Placement & { author: Author; statements: Listed[] };

function runsOn({ platform, software }: Installed, { platforms }: Listed): boolean {
  if (platforms.length === 0 || software.format === 'os') return true;
  return platform
    ? platforms.includes(platform)
    : platforms.some((one) => one !== 'ios' && one !== 'android');
}

function opinionOf(installed: Installed, statements: Listed[]): Placement {
  const { version, compare, isWindows, identity } = installed;
  if (!statements.some(claimsHarm)) return { is: 'outside', why: 'is listed as unaffected' };
  if (!version) return { is: 'unreadable', why: 'has no known version' };
  const { listsNewest = false, dropsPatch } = identity.alias ?? {};
  const placement = place({ version, compare, isWindows, listsNewest }, statements);
  const [release] = /^\d+\.\d+/.exec(version) ?? [];
  const mayBeCutShort =
    dropsPatch && statements[0]?.author !== 'nvd' && placement.span?.to === release;
  if (placement.is !== 'outside' || !release || !mayBeCutShort) return placement;
  return { is: 'doubtful', why: `may lack the fix, which the record gives only as ${release}` };
}

/** The most trusted author who settles it, or else the one who comes nearest. */
function weigh(opinions: Opinion[]): Opinion | undefined {
  const first = opinions.find(({ is }) => is === 'inside' || is === 'outside');
  if (!first) return opinions.find(({ is }) => is === 'doubtful') ?? opinions[0];
  const dissent = first.is === 'outside' ? opinions.find(({ is }) => is === 'inside') : undefined;
  if (!dissent) return first;
  // "Before 17.1.2" does not contradict "before 17.1": it supplies a number that was left off.
  if (first.span?.to && dissent.span?.to?.startsWith(`${first.span.to}.`)) return dissent;
  if (dissent.author === 'adp') return first;
  return {
    ...dissent,
    is: 'doubtful',
    why: `${dissent.why} by one source, but ${first.why} by another`,
  };
}

/** Checks the platform and then the version, against statements that are about this product. */
export function judge(installed: Installed, about: Listed[]): Judgement {
  const build = placeAmongBuilds(installed.software, about);
  if (build)
    return {
      level: build.is === 'inside' ? 'likely' : build.is === 'outside' ? 'outside' : 'possible',
      why: build.why,
    };

  const upstream = about.filter(({ ecosystem }) => ecosystem !== 'rpm');
  const here = upstream.filter((statement) => runsOn(installed, statement));
  const [trusted] = upstream;
  if (trusted && !here.some(({ author }) => author === trusted.author)) {
    const labels = trusted.platforms.map((platform) => PLATFORM_LABELS[platform]);
    return { level: 'outside', why: `is affected only on ${labels.join(', ')}` };
  }
  const opinion = weigh(
    AUTHORS.flatMap((author) => {
      const statements = here.filter((statement) => statement.author === author);
      return statements.length > 0
        ? [{ ...opinionOf(installed, statements), author, statements }]
        : [];
    }),
  );
  if (!opinion)
    return { level: 'possible', why: 'has no readable range in the record', vague: true };
  const { is, why, statements } = opinion;
  if (is === 'outside') return { level: 'outside', why };
  if (is === 'doubtful') return { level: 'possible', why };
  const needs = statements.every(({ onlyWith }) => onlyWith) ? statements[0]?.onlyWith : null;
  const onlyVersionMissing = !installed.version && here.some(({ affected }) => affected.length > 0);
  const vague = is === 'unreadable' && !onlyVersionMissing && { vague: true as const };
  if (needs) return { level: 'possible', why: `${why}, but only together with ${needs}`, ...vague };
  if (is === 'unreadable') return { level: 'unverified', why, ...vague };
  if (installed.backported)
    return { level: 'possible', why: `${why}, but its distribution may have fixed it` };
  return { level: 'likely', why };
}
