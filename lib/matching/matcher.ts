import type { Affected } from './affected';
import { ALIASES, type Aliases } from './aliases';
import { createDirectory, likeness, type Directory, type Likeness } from './identity';
import { resolveSoftware, type Installed } from './installed';
import { judge, type Judgement } from './judge';
import { resolveStatement, type Listed } from './listed';
import { claimsHarm, statementsOf } from './records';
import type { Software } from './software';

/** Raise it with any change to the rules, so that stored inventories are matched again. */
export const RULES_VERSION = 2;

export type Verdict = Omit<Judgement, 'why'> & { reason: string };

export type Matcher = {
  software(software: Software): Installed;
  record(affected: Affected): Listed[];
  /** Null when the record is not about this software. */
  match(installed: Installed, record: Listed[]): Verdict | null;
};

function verdictOn(installed: Installed, about: Listed[]): Verdict {
  const { why, ...verdict } = judge(installed, about);
  const { name, version } = installed.software;
  return { ...verdict, reason: `${name.includes(version) ? name : `${name} ${version}`} ${why}` };
}

/** A close name can raise a doubt, but can neither earn the badge nor clear the software. */
function matchNear(installed: Installed, near: Listed[]): Verdict | null {
  if (!near.some(claimsHarm)) return null;
  const verdict = verdictOn(installed, near);
  if (verdict.level === 'outside') return null;
  const reason = `${verdict.reason}, but the record may mean a related product`;
  return { ...verdict, level: 'possible', reason };
}

function match(directory: Directory, installed: Installed, record: Listed[]): Verdict | null {
  const alike = (wanted: Likeness) =>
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
  if (about.length === 0 && installed.software.format !== 'os')
    return matchNear(installed, alike('near'));
  if (!about.some(claimsHarm)) return null;

  const verdict = verdictOn(installed, about);
  const { reason } = verdict;
  if (verdict.level === 'outside') return verdict;
  if (firm.length === 0)
    return {
      ...verdict,
      level: 'possible',
      reason: `${reason}, but it may be another maker's product`,
    };
  // KEV says "Windows" where the record lists the very releases, and this one is not among them.
  const listsOthers = record.some(
    (statement) => statement.affected.length > 0 && sameMaker(statement),
  );
  if (listsOthers && about.every(({ author }) => author === 'named'))
    return {
      ...verdict,
      level: 'possible',
      reason: `${installed.software.name} is named, but the record's ranges are for other products`,
    };
  return verdict;
}

export function createMatcher(aliases: Aliases = ALIASES): Matcher {
  const directory = createDirectory(aliases);
  return {
    software: (software) => resolveSoftware(directory, software),
    record: (affected) => statementsOf(affected).map((one) => resolveStatement(directory, one)),
    match: (installed, record) => match(directory, installed, record),
  };
}
