import { MINUTE } from './time';

export const CHAT_CONTEXTS = ['cve', 'finding', 'none'] as const;
export type ChatContextType = (typeof CHAT_CONTEXTS)[number];

/** What a chat is about. */
export type ChatContext = { contextType: ChatContextType; contextId: string | null };

export const MAX_QUESTION_LENGTH = 4000;
export const REPLY_TIME_LIMIT = 3 * MINUTE;
export const ANALYST_UNAVAILABLE = 'Analyst unavailable, try again';

export const SUGGESTED_PROMPTS = [
  { label: 'Leadership brief', message: 'Write a leadership brief.' },
  { label: 'Exploitation risk', message: 'What is the exploitation risk?' },
  { label: 'Remediation steps', message: 'What are the remediation steps?' },
] as const;
