import { UpstreamError } from '../net/upstream-error';
import type { TestResult } from './connector';

const MAX_QUOTE_LENGTH = 200;

/** A vendor's own words for a message. Vendors echo what they were sent, so secrets are cut out. */
export function quote(words: string, secrets: string[]): string {
  return secrets
    .filter(Boolean)
    .flatMap((secret) => [secret, encodeURIComponent(secret)])
    .sort((a, b) => b.length - a.length)
    .reduce((rest, secret) => rest.replaceAll(secret, '…'), words)
    .slice(0, MAX_QUOTE_LENGTH)
    .replace(/\s+/g, ' ');
}

export type Probe = { id: string; label: string; probe(): Promise<unknown> };

/** Tries each module. Refused credentials are a failure of the whole, and are thrown. */
export async function runProbes(probes: Probe[]): Promise<TestResult['checks']> {
  const checks: TestResult['checks'] = [];
  for (const { id, label, probe } of probes) {
    try {
      await probe();
      checks.push({ module: id, label, failure: null });
    } catch (error) {
      if (!(error instanceof UpstreamError) || error.kind === 'auth') throw error;
      checks.push({ module: id, label, failure: { kind: error.kind, message: error.message } });
    }
  }
  return checks;
}
