import { formatWhen, plural } from '@/components/ui';
import type { ToolStatus } from '@/lib/contract/integrations';
import { TOOL_LABELS } from '@/lib/domain/vocabulary';

/** A reason why a tool's findings may be missing or old. */
type Gap = { title: string; text: string; failed: boolean };

type Module = ToolStatus['modules'][number];

const sentence = (text: string | null): string => (text ? `${text.replace(/\.$/, '')}. ` : '');

/** A tool can lack its inventory of software or sensors, and still give every finding. */
const givesFindings = ({ provides }: Module): boolean =>
  provides !== 'software' && provides !== 'sensorBuilds';

const isUnread = ({ status }: Module): boolean => status === 'unavailable' || status === 'failing';

/** Only when this is empty, and no sync is under way, does an empty list mean that there are none. */
export function gapsOf(status: ToolStatus): Gap[] {
  const { vendor } = TOOL_LABELS[status.tool];
  const { lastSyncAt, lastError } = status;
  const age = lastSyncAt
    ? `Findings are stale: last synced ${formatWhen(lastSyncAt)}.`
    : 'No sync has finished, so findings are missing.';
  const gap = (title: string, text: string, failed = false): Gap => ({ title, text, failed });

  if (status.status === 'unconfigured') return [gap(`${vendor} is not connected`, age)];
  if (status.status === 'disabled') return [gap(`${vendor} is disabled`, age)];
  if (status.status === 'failing')
    return [gap(`${vendor} is failing`, sentence(lastError) + age, true)];

  const modules = status.modules.filter(givesFindings);
  const gaps = modules.filter(isUnread).map(({ label, error, lastReadAt }) => {
    const effect = lastReadAt
      ? `What is shown is stale: last read ${formatWhen(lastReadAt)}.`
      : 'It has not been checked.';
    return gap(`${label}: unavailable`, sentence(error) + effect, true);
  });

  if (!lastSyncAt) gaps.push(gap('The first sync has not finished', 'This list is not complete.'));
  else if (status.stale && gaps.length === 0)
    gaps.push(
      gap('Some of this may be out of date', `Not everything in ${vendor} has been read lately.`),
    );

  const rejected = modules.reduce((sum, module) => sum + module.rejected, 0);
  if (rejected > 0) {
    const title = `${plural(rejected, 'record')} from ${vendor} could not be read`;
    gaps.push(gap(title, 'Findings may be missing. Check the tool’s own console.'));
  }
  return gaps;
}

const SPOTLIGHT_LIMITS: Partial<Record<string, string>> = {
  kev: 'Vulnerabilities are read for KEV CVEs and zero-days only.',
  critical_high: 'Vulnerabilities are read for KEV CVEs, zero-days, critical and high only.',
};

/** What the tool is not asked for, by an Admin's choice. */
export function scopeLimitOf({ filters }: ToolStatus): string | undefined {
  return SPOTLIGHT_LIMITS[String(filters.spotlight)];
}
