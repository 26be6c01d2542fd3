/** Pieces of regular expressions that several rules share. */
export const ID = String.raw`CVE-\d{4}-\d{4,19}`;
export const ZERO_DAY = String.raw`(?:zero|0)[- ]?day`;
export const FLAW = `(?:flaw|bug|vulnerability|issue|hole|weakness|defect|${ZERO_DAY})`;
export const FLAWS = `(?:flaws|bugs|vulnerabilities|issues|holes|weaknesses|CVEs|${ZERO_DAY}s)`;
export const ATTACKERS = String.raw`(?:attackers?|hackers?|actors?|adversar(?:y|ies)|\w*criminals?|groups?|gangs?|crews?|spies|operators|affiliates|botnets?|ransomware|malware|spyware|campaigns?|attacks?|(?:APT|UNC|UAT|Storm)-?\d*s?)`;

/** Up to `count` words, each with the space after it. */
export const words = (count: number): string => `(?:[^ ]+ ){0,${count}}?`;

/** Matches any of the phrases as whole words, in any letter case. */
export function anyOf(...phrases: string[]): RegExp {
  return new RegExp(String.raw`(?<!\w)(?:${phrases.join('|')})(?!\w)`, 'i');
}

export function allMatches(pattern: RegExp, text: string): RegExpExecArray[] {
  return [...text.matchAll(new RegExp(pattern, 'gi'))];
}

export function idsIn(text: string): string[] {
  return [...new Set(text.match(new RegExp(ID, 'g')))];
}
