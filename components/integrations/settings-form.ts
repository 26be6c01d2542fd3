import { z } from 'zod';
import type { Integration } from '@/lib/contract/integrations';
import { INTEGRATIONS } from '@/lib/domain/integrations';

type Settings = {
  region: string;
  credentials: Record<string, string>;
  filters: Integration['filters'];
};

export function settingsOf({ tool, region, filters }: Integration): Settings {
  const { fields, regions } = INTEGRATIONS[tool];
  return {
    region: region ?? regions[0] ?? '',
    credentials: Object.fromEntries(fields.map(({ name }) => [name, ''])),
    filters,
  };
}

/** The server's own rules. Once credentials are saved, an empty field keeps its value. */
export function settingsSchema({ tool, status }: Integration): z.ZodType<Settings, Settings> {
  const { region, filters } = INTEGRATIONS[tool];
  const all: z.ZodObject = INTEGRATIONS[tool].credentials;
  const typed = z.preprocess(
    (values: Settings['credentials']) =>
      Object.fromEntries(Object.entries(values).filter(([, value]) => value !== '')),
    status === 'unconfigured' ? all : all.partial(),
  );
  return z.object({ region, filters, credentials: typed }) as z.ZodType<Settings, Settings>;
}

/** What is shown of a saved credential. A short one has no last 4 characters. */
export function masked({ lastFour }: Integration, name: string): string {
  return `••••${lastFour[name] ?? ''}`;
}
