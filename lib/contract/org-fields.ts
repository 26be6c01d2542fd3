import { z } from 'zod';
import { ASSIGNABLE_ROLES } from '../domain/roles';

// The rules of what people type about themselves and their organization, for forms and server alike.

/** Control characters, and the invisible ones that hide or reorder text. */
const INVISIBLE = /[^\u0020-\u007e\u00a0-\uffff]|[\u200b\u202a-\u202e\u2060-\u2069]/g;

/** One line of text. Its length counts characters, so an emoji is one. */
export function nameOf(min: number, max: number): z.ZodType<string, string> {
  const rule =
    min > 0 ? `must have ${min} to ${max} characters` : `must have at most ${max} characters`;
  return z
    .string(rule)
    .overwrite((text) => text.replace(/\s/g, ' ').replace(INVISIBLE, '').replace(/ +/g, ' ').trim())
    .refine((text) => [...text].length >= min && [...text].length <= max, rule);
}

export const orgName = nameOf(2, 60);

const DOMAIN_RULE = 'must be a domain such as company.com';

/** Takes `@Acme.com` and `https://acme.com/` too. Blank means no domain. */
export const orgDomain = z
  .string(DOMAIN_RULE)
  .trim()
  .toLowerCase()
  .max(253, DOMAIN_RULE)
  .overwrite((text) => text.replace(/^(?:https?:\/\/|[^@]*@)?(.+?)\.?\/?$/, '$1'))
  .regex(/^(([a-z0-9-]+\.)+[a-z0-9-]+)?$/, DOMAIN_RULE)
  .transform((text) => text || null)
  .nullable();

const ACCENT_RULE = 'must be a colour such as #2563eb';

/** Takes `2563EB` and `#06c` too; gives `#rrggbb`. */
export const accent = z
  .string(ACCENT_RULE)
  .trim()
  .toLowerCase()
  .regex(/^#?([0-9a-f]{3}){1,2}$/, ACCENT_RULE)
  .transform((text) => {
    const digits = text.replace('#', '');
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
  });

const ZONE_RULE = 'must be a time zone such as Europe/Berlin';

export const timeZone = z
  .string(ZONE_RULE)
  .trim()
  .max(60, ZONE_RULE)
  .transform((text, context) => {
    const typed = text.replace(/ /g, '_');
    try {
      const known = new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions().timeZone;
      // Only the letter case is taken over: Intl would also turn Asia/Kolkata into Asia/Calcutta.
      return known.toLowerCase() === typed.toLowerCase() ? known : typed;
    } catch {
      context.addIssue({ code: 'custom', message: ZONE_RULE });
      return z.NEVER;
    }
  });

export const assignableRole = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.enum(ASSIGNABLE_ROLES, 'must be admin, director or member; ownership is transferred'));
