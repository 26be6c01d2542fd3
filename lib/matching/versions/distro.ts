export type PackageVersion = { epoch: string; upstream: string; revision: string };

/** Splits `[epoch:]upstream[-revision]`, the form that deb and rpm share. */
export function splitPackageVersion(version: string): PackageVersion {
  const [prefix = '', epoch = ''] = /^(\d*):/.exec(version) ?? [];
  const rest = version.slice(prefix.length);
  const hyphen = rest.lastIndexOf('-');
  if (hyphen < 0) return { epoch, upstream: rest, revision: '' };
  return { epoch, upstream: rest.slice(0, hyphen), revision: rest.slice(hyphen + 1) };
}

/** The distribution that built a version, and its release where it says: `el9_4`, `ubuntu`. */
export function distroTag(version: string): string | null {
  return /[\d.+~](el\d+(?:_\d+)?|fc\d+|amzn\d+|deb\d+|ubuntu)/.exec(version)?.[1] ?? null;
}
