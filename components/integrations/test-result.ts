import type { Integration } from '@/lib/contract/integrations';
import { TOOL_LABELS } from '@/lib/domain/vocabulary';
import { showDone, showFailure } from '@/services/client/toast';

/** The card holds the details. This is for a test that leaves it looking as it did. */
export function announceTest({ tool, status, modules }: Integration): void {
  const { vendor } = TOOL_LABELS[tool];
  const missing = modules.filter(({ error }) => error).map(({ label }) => label);
  if (status === 'failing') showFailure(new Error(`The test of ${vendor} failed`));
  else if (missing.length > 0) showFailure(new Error(`Connected, without ${missing.join(', ')}`));
  else showDone(`${vendor} is connected`);
}
