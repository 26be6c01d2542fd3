export const MAX_LOGO_BYTES = 2 ** 20;

/** Why a file of this size cannot be a logo; null when it can. */
export function logoSizeProblem(bytes: number): string | null {
  if (bytes <= MAX_LOGO_BYTES) return null;
  const megabytes = Math.ceil((bytes / MAX_LOGO_BYTES) * 10) / 10;
  return `The logo must be 1 MB or less, and this file is ${megabytes} MB`;
}
