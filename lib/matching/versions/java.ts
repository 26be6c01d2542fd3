const UPDATE = /(?:^|[^\d.])(?:1\.)?([4-8])(?:\.0)?[ _-]?(?:update|u|_)[ _-]?(\d+)/i;

/** Java's many spellings as feature.interim.update: 8u351, 1.8.0_351-b10 and "8 Update 351" give 8.0.351. */
export function javaVersion(text: string): string | null {
  const [, feature, update] = UPDATE.exec(text) ?? [];
  if (feature) return `${feature}.0.${update}`;
  const [, old, interim, patch = '0'] =
    /^1\.([1-8])(?:\.(\d))?(?:[._](\d+))?(?:$|-)/.exec(text) ?? [];
  return old ? `${old}.${interim ?? 0}.${patch}` : null;
}
