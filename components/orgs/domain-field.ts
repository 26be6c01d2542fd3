/** Only someone signed in on a domain may claim it, so the field suggests the user's own. */
export function domainField(email: string): {
  placeholder: string;
  hint: string;
  inputMode: 'url';
} {
  return {
    placeholder: email.slice(email.lastIndexOf('@') + 1),
    hint: 'Anyone who signs in with an address on this domain joins as a Member, and can read every finding.',
    inputMode: 'url',
  };
}
