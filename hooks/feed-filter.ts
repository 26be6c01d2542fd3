import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { GROUPS, type Group } from '@/lib/domain/groups';

export const WINDOWS = ['7', '30', 'all'] as const;
export type Window = (typeof WINDOWS)[number];

const params = z.object({
  group: z.enum(GROUPS).catch('all'),
  window: z.enum(WINDOWS).catch('30'),
  q: z.string().max(200).catch(''),
});

type Choices = { group: Group; window: Window; q: string };
export type FeedFilter = Choices & { days: number | undefined };

/** The Feed's filter lives in its address, so that it survives a reload. */
export function useFeedFilter(): [FeedFilter, (change: Partial<Choices>) => void] {
  const choices = params.parse(useLocalSearchParams());
  const days = choices.window === 'all' ? undefined : Number(choices.window);
  return [{ ...choices, days }, (change) => router.setParams(change)];
}
