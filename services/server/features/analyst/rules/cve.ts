import { formatPercent } from '@/lib/domain/percent';
import type { CveFacts, PublicCve } from '../analyst';
import { standingOf } from '../standing';
import { closingSteps, describeFinding } from './finding';
import { bullets, joined, listed, MATURITY, steps, type Answers } from './wording';

function attacks({ kevEntry, isZeroDay, reportedExploitedBy }: PublicCve): string {
  const known = joined([
    kevEntry && `Attackers are using it: CISA added it to KEV on ${kevEntry.dateAdded}.`,
    Boolean(kevEntry?.ransomware) && 'It has been used in ransomware campaigns.',
    isZeroDay && 'It is a zero-day.',
    reportedExploitedBy.length > 0 && `Attacks are reported by ${listed(reportedExploitedBy)}.`,
  ]);
  return known || 'It is not on KEV, and the sources report no attacks so far.';
}

function likelihood({ epss }: PublicCve): string {
  if (epss === null) return 'Its EPSS score is pending.';
  return `EPSS puts the chance of attacks in the next 30 days at ${formatPercent(epss)}.`;
}

function exploits({ exploitMaturity, exploitsListedBy }: PublicCve): string {
  return joined([
    MATURITY[exploitMaturity],
    exploitsListedBy.length > 0 && `Public code is listed by ${listed(exploitsListedBy)}.`,
  ]);
}

function fixesOf({ affected, fixes }: PublicCve): string[] {
  return [
    ...affected.flatMap(({ product, fixedIn }) =>
      fixedIn.length > 0 ? `${product}: fixed in ${fixedIn.join(', ')}` : [],
    ),
    ...fixes.map(({ product, fix }) => `${product}: ${fix}`),
  ];
}

function remediation({ cve, finding, verdict }: CveFacts): string {
  const fixes = fixesOf(cve);
  const products = listed(cve.affected.map(({ product }) => product)) || 'the affected product';
  const more = cve.hasMoreFixes && 'The CVE’s screen lists more';
  return steps([
    verdict.state === 'matched'
      ? 'Start with the matched assets on the CVE’s screen, those that face the internet first.'
      : `Find out whether you run ${products}, above all on assets that were not checked.`,
    fixes.length > 0
      ? `Update to a fixed version:\n${bullets([...fixes, more])}`
      : 'The sources name no fixed version. Follow the vendor’s advisory, and limit access to the product meanwhile.',
    cve.kevEntry && `CISA requires: ${cve.kevEntry.requiredAction}`,
    (cve.isZeroDay || cve.kevEntry !== null) &&
      'Look for signs of an earlier break-in, since a patch does not remove an intruder.',
    ...(finding ? closingSteps(finding) : ['Check the CVE’s screen again after the next sync.']),
  ]);
}

export function cveAnswers(facts: CveFacts): Answers {
  const { cve, score, finding } = facts;
  const heading = `${cve.id}: ${cve.title}`;
  const exposure = joined([finding && describeFinding(finding), standingOf(facts)], '\n\n');
  const sources =
    cve.sources.length > 0
      ? `Sources: ${listed(cve.sources)}.`
      : 'No public source describes this CVE yet.';
  const severity =
    cve.cvss === null
      ? 'Its CVSS score is pending.'
      : `CVSS rates it ${cve.cvss.toFixed(1)} of 10.`;
  const isIncomplete = cve.cvss === null || cve.epss === null;
  const rating = `Its risk score is ${score} of 100${isIncomplete ? ', which will rise as pending scores arrive' : ''}.`;
  const due = cve.kevEntry?.dueDate ? `CISA’s due date is ${cve.kevEntry.dueDate}.` : null;
  const fix =
    fixesOf(cve).length > 0 ? 'A fix is available.' : 'The sources name no fixed version.';
  const vector = cve.vectorInWords.map(({ metric, value }) => `${metric}: ${value}`);
  return {
    brief: [
      heading,
      exposure,
      joined([attacks(cve), severity, rating]),
      joined([fix, due]),
      sources,
    ],
    risk: [
      heading,
      bullets([attacks(cve), exploits(cve), likelihood(cve), joined([severity, rating])]),
      vector.length > 0 && `What an attack takes and does:\n${bullets(vector)}`,
      exposure,
      sources,
    ],
    remediation: [heading, exposure, remediation(facts), due, sources],
    exposure: [
      heading,
      exposure,
      'I am not given asset names, so I cannot speak for one asset. The CVE’s screen lists those that match.',
    ],
  };
}
