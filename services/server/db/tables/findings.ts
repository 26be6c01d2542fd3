export type FindingsTables = Record<never, never>;
