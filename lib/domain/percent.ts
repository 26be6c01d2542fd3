/** A share from 0 to 1, as 50% or 9.9%. Rounded down, so that none seems to reach a threshold. */
export function formatPercent(share: number): string {
  const tenths = Math.floor(share * 1000 + 1e-6);
  return tenths === 0 && share > 0 ? '<0.1%' : `${tenths / 10}%`;
}
