import { TOOL_LABELS, type AssetType } from '@/lib/domain/vocabulary';
import type { FindingFacts } from '../analyst';
import { joined, MATURITY, steps, URGENCY, type Answers } from './wording';

const ASSETS: Record<AssetType, { where: string; rollOut: string }> = {
  host: { where: 'on a host', rollOut: 'Apply the fix on the host, and restart what it changed.' },
  vm: {
    where: 'on a virtual machine',
    rollOut: 'Apply the fix on the machine, and in the image that it is launched from.',
  },
  repo: {
    where: 'in a repository',
    rollOut: 'Make the change in the repository, then build and deploy it.',
  },
  image: {
    where: 'in a container image',
    rollOut: 'Rebuild the image with the fix, and replace the containers that run it.',
  },
  function: { where: 'in a function', rollOut: 'Deploy the function again with the fix.' },
};

export function describeFinding(finding: FindingFacts): string {
  const { tool, kind, tier, severity, assetType, status, stale } = finding;
  const what = kind === 'detection' ? 'detection' : 'finding';
  const isOpen = status === 'open' || status === 'in_progress';
  return joined([
    `${TOOL_LABELS[tool].vendor} reported this ${severity}-severity ${what} ${ASSETS[assetType].where}.`,
    `It is ${tier} and ${status.replace('_', ' ')}${isOpen ? `: ${URGENCY[tier]}` : ''}.`,
    stale && 'The data from that tool is stale.',
  ]);
}

export function closingSteps({ assetType, tool }: FindingFacts): string[] {
  return [
    ASSETS[assetType].rollOut,
    `The finding resolves once ${TOOL_LABELS[tool].vendor} no longer reports it.`,
  ];
}

/** For a finding with no public CVE record. */
export function findingAnswers(finding: FindingFacts): Answers {
  const { vendor } = TOOL_LABELS[finding.tool];
  const isAttack = finding.kind === 'detection';
  const summary = describeFinding(finding);
  const risk = isAttack
    ? 'A detection is an observed attack, not a weakness that might be used.'
    : MATURITY[finding.exploitMaturity];
  const limit = `There is no public CVE record for it, and I am not given ${vendor}'s description, so I cannot say what it is or name a fix.`;
  const actions = isAttack
    ? [
        `Open the detection in ${vendor}, and see whether the activity was blocked.`,
        'If it was not, contain the host and begin your incident response.',
        'Look for the same activity on other hosts.',
        `Close the detection in ${vendor} when that is done.`,
      ]
    : [`Read ${vendor}'s advice on the finding's screen.`, ...closingSteps(finding)];
  const source = `Source: ${vendor}.`;
  return {
    brief: [summary, risk, limit, source],
    risk: [risk, summary, limit, source],
    remediation: [summary, steps(actions), limit, source],
    exposure: [summary, source],
  };
}
