export type Platform = 'windows' | 'macos' | 'linux' | 'ios' | 'android' | 'chromeos';

export const PLATFORM_LABELS: Record<Platform, string> = {
  windows: 'Windows',
  macos: 'macOS',
  linux: 'Linux',
  ios: 'iOS',
  android: 'Android',
  chromeos: 'ChromeOS',
};

const SPELLINGS: [Platform, RegExp][] = [
  ['windows', /\b(windows|win(32|64)?)\b/],
  ['macos', /\b(mac|macos|macosx|macintosh|os ?x|darwin)\b/],
  ['linux', /\b(linux|unix|ubuntu|debian|rhel|centos|fedora|suse|opensuse|alpine|arch)\b/],
  ['ios', /\b(ios|ipados|iphone|ipad)\b/],
  ['android', /\bandroid\b/],
  ['chromeos', /\bchrome ?os\b/],
];

/** The operating systems that these words name. Processor types and "Unknown" name none. */
export function platformsIn(text: string): Platform[] {
  if (!text) return [];
  const words = text.toLowerCase().replace(/_/g, ' ');
  return SPELLINGS.filter(([, spelling]) => spelling.test(words)).map(([platform]) => platform);
}

/** Each package ecosystem, by the names that tools, advisories, CPEs and registries' URLs use. */
const ECOSYSTEMS: Record<string, string[]> = {
  npm: ['npm', 'yarn', 'node.js', 'nodejs', 'npmjs'],
  pypi: ['pypi', 'pip', 'python', 'poetry', 'pipenv'],
  maven: ['maven', 'gradle', 'jar'],
  nuget: ['nuget'],
  gem: ['gem', 'rubygems', 'ruby', 'rails'],
  go: ['go', 'golang', 'gomodules'],
  cargo: ['cargo', 'rust', 'crates'],
  composer: ['composer', 'packagist'],
  swift: ['swift'],
  pub: ['pub'],
  hex: ['hex', 'erlang'],
  actions: ['actions'],
  wordpress: ['wordpress'],
  jenkins: ['jenkins'],
  drupal: ['drupal'],
  vscode: ['vscode-extension', 'visual_studio_code'],
  browser: ['firefox-extension', 'chrome-extension', 'firefox', 'chrome'],
};
const ECOSYSTEM_BY_NAME = new Map(
  Object.entries(ECOSYSTEMS).flatMap(([ecosystem, names]) =>
    names.map((name) => [name, ecosystem] as const),
  ),
);

export function ecosystemNamed(name: string): string | null {
  return ECOSYSTEM_BY_NAME.get(name.toLowerCase()) ?? null;
}

/** The ecosystem of a registry's address, such as https://registry.npmjs.org. */
export function ecosystemAt(url: string): string | null {
  const host = /^https?:\/\/([^/]+)/i.exec(url)?.[1] ?? '';
  return host.split('.').map(ecosystemNamed).find(Boolean) ?? null;
}
