import type { Affected } from './affected';
import { ALIASES, type Aliases } from './aliases';
import { createDirectory, likeness, type Directory } from './identity';
import { resolveSoftware, type Installed } from './installed';
import { judge, type Judgement } from './judge';
import { resolveStatement, type Listed } from './listed';
import { claimsHarm, statementsOf } from './records';
import type { Software } from './software';

/** Raise it with any change to the rules, so that stored inventories are matched again. */
export const RULES_VERSION = 1;

export type Verdict = Omit<Judgement, 'why'> & { reason: string };

export type Matcher = {
  software(software: Software): Installed;
  record(affected: Affected): Listed[];
  /** Null when the record is not about this software. */
  match(installed: Installed, record: Listed[]): Verdict | null;
};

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

  const { why, ...verdict } = judge(installed, about);
  const { name, version } = installed.software;
  const reason = `${name.includes(version) ? name : `${name} ${version}`} ${why}`;
  if (verdict.level === 'outside') return { ...verdict, reason };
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
      reason: `${name} is named, but the record's ranges are for other products`,
    };
  return { ...verdict, reason };
}

export function createMatcher(aliases: Aliases = ALIASES): Matcher {
  const directory = createDirectory(aliases);
  return {
    software: (software) => resolveSoftware(directory, software),
    record: (affected) => statementsOf(affected).map((one) => resolveStatement(directory, one)),
    match: (installed, record) => match(directory, installed, record),
  };
}
