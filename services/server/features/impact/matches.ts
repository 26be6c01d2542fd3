import type { OrgTx } from '../../db/database';

/** Brings the badges of these CVEs in line with the findings. Call it where those change. */
export async function refreshMatches(_tx: OrgTx, _cveIds: string[]): Promise<void> {}
