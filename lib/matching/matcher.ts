import type { Affected } from './affected';
import { ALIASES, type Aliases } from './aliases';
import { placeAmongBuilds } from './distro-builds';
import { createDirectory, likeness, type Directory } from './identity';
import { resolveSoftware, type Installed } from './installed';
import { resolveStatement, type Listed } from './listed';
import { PLATFORM_LABELS } from './platforms';
import { place, type Placement } from './ranges';
import { claimsHarm, statementsOf } from './records';
import { AUTHORS, type Author } from './records/statement';
import type { Software } from './software';

/** Raise it with any change to the rules, so that stored inventories are matched again. */
export const RULES_VERSION = 1;

/**
 * `unverified` is a firm identity with no readable range or version; `gradeOf` says what it is
 * worth. `outside` is the same product at a version, or on a platform, that the record leaves out.
 */
export type Verdict = { level: 'likely' | 'unverified' | 'possible' | 'outside'; reason: string };

export type Matcher = {
  software(software: Software): Installed;
  record(affected: Affected): Listed[];
  /** Null when the record is not about this software. */
  match(installed: Installed, record: Listed[]): Verdict | null;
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
  return place(
    { version, compare, isWindows, listsNewest: !!identity.alias?.listsNewest },
    statements,
  );
}

/** The most trusted author who settles it, or else the one who comes nearest. */
function weigh(opinions: Opinion[]): Opinion | undefined {
  const first = opinions.find(({ is }) => is === 'inside' || is === 'outside');
  if (!first) return opinions.find(({ is }) => is === 'doubtful') ?? opinions[0];
  const dissent = first.is === 'outside' ? opinions.find(({ is }) => is === 'inside') : undefined;
  if (!dissent) return first;
  // Apple writes "before 17.1" for a fix in 17.1.2, and the others then supply the last number.
  if (first.span?.to && dissent.span?.to?.startsWith(`${first.span.to}.`)) return dissent;
  if (dissent.author === 'adp') return first;
  return {
    ...dissent,
    is: 'doubtful',
    why: `${dissent.why} by one source, but ${first.why} by another`,
  };
}

function judge(installed: Installed, about: Listed[]): Omit<Verdict, 'reason'> & { why: string } {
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
  if (!opinion) return { level: 'possible', why: 'has no readable range in the record' };
  const { is, why, statements } = opinion;
  if (is === 'outside') return { level: 'outside', why };
  if (is === 'doubtful') return { level: 'possible', why };
  const needs = statements.every(({ onlyWith }) => onlyWith) ? statements[0]?.onlyWith : null;
  if (needs) return { level: 'possible', why: `${why}, but only together with ${needs}` };
  if (is === 'unreadable') return { level: 'unverified', why };
  if (installed.backported)
    return { level: 'possible', why: `${why}, but its distribution may have fixed it` };
  return { level: 'likely', why };
}

function match(directory: Directory, installed: Installed, record: Listed[]): Verdict | null {
  const alike = (wanted: 'firm' | 'weak') =>
    record.filter(
      ({ identities, ecosystem }) =>
        (ecosystem !== 'rpm' || installed.software.format === 'rpm') &&
        identities.some((listed) => likeness(directory, installed.identity, listed) === wanted),
    );
  let firm = alike('firm');
  const about = firm.length > 0 ? firm : alike('weak');
  // Where another author says that the name is a library's, a program needs its vendor to agree.
  const { keys, vendor, ecosystem } = installed.identity;
  const namesLibrary = record.some(({ identities }) =>
    identities.some(
      (listed) => listed.ecosystem && [...keys.keys()].some((key) => listed.keys.has(key)),
    ),
  );
  const sameMaker = ({ identities }: Listed) =>
    identities.some((listed) => directory.sameVendor(vendor, listed.vendor));
  if (!ecosystem && namesLibrary && !firm.some(sameMaker)) firm = [];
  if (!about.some(claimsHarm)) return null;

  const { level, why } = judge(installed, about);
  const { name, version } = installed.software;
  const reason = `${name.includes(version) ? name : `${name} ${version}`} ${why}`;
  if (level === 'outside') return { level, reason };
  if (firm.length === 0)
    return level === 'unverified'
      ? null
      : { level: 'possible', reason: `${reason}, but it may be another maker's product` };
  // KEV says "Windows" where the record lists the very releases, and this one is not among them.
  const listsOthers = record.some(
    (statement) => statement.affected.length > 0 && sameMaker(statement),
  );
  if (listsOthers && about.every(({ author }) => author === 'named'))
    return {
      level: 'possible',
      reason: `${name} is named, but the record's ranges are for other products`,
    };
  return { level, reason };
}

export function createMatcher(aliases: Aliases = ALIASES): Matcher {
  const directory = createDirectory(aliases);
  return {
    software: (software) => resolveSoftware(directory, software),
    record: (affected) => statementsOf(affected).map((one) => resolveStatement(directory, one)),
    match: (installed, record) => match(directory, installed, record),
  };
}
