import listed from 'email-providers';
import { getDomain } from 'tldts';

/** Providers and relays that the package's list lacks. */
const UNLISTED = [
  'duck.com',
  'fastmail.com',
  'keemail.me',
  'mozmail.com',
  'passinbox.com',
  'passmail.net',
  'posteo.de',
  'posteo.net',
  'proton.ch',
  'simplelogin.com',
  'tuta.com',
  'tuta.io',
  'tutamail.com',
  'tutanota.com',
  'tutanota.de',
  'zohomail.com',
  'zohomail.eu',
  'zohomail.in',
];

const PROVIDERS = new Set([...listed, ...UNLISTED]);
// Reserved for documentation and trials; nobody hands out mailboxes there.
PROVIDERS.delete('example.com');

/** Whether strangers can get an address on this domain, or on the one that it is part of. */
export function isPublicMail(domain: string): boolean {
  const registered = getDomain(domain, { allowPrivateDomains: true });
  return PROVIDERS.has(domain) || (registered !== null && PROVIDERS.has(registered));
}
