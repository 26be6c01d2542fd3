import { useLocalSearchParams, useNavigation } from 'expo-router';
import { commaList } from '@/lib/contract/common';
import type { countFindings } from '@/lib/contract/findings';
import type { Sent } from '@/lib/contract/route';
import {
  FINDING_KINDS,
  FINDING_STATUSES,
  MATURITIES,
  SEVERITIES,
  TIERS,
  type Tool,
} from '@/lib/domain/vocabulary';

export const FACETS = {
  tier: TIERS,
  severity: SEVERITIES,
  maturity: MATURITIES,
  status: FINDING_STATUSES,
  kind: FINDING_KINDS,
};
export type Facet = keyof typeof FACETS;
export type FacetValue = (typeof FACETS)[Facet][number];
export const FACET_NAMES = Object.keys(FACETS) as Facet[];

/** What a person has chosen. `defaults`: the tool's default view may apply. */
type Filter = Record<Facet, FacetValue[]> & { q: string; defaults: boolean };
/** Whose findings a screen lists. No filter widens it. */
export type Subject = { tool: Tool; assetId?: string; group?: string };
export type FindingQuery = Sent<typeof countFindings, 'query'>;

export type Filtering = {
  subject: Subject;
  filter: Filter;
  query: FindingQuery;
  change: (changes: Partial<Filter>) => void;
  toggle: (facet: Facet, value: FacetValue) => void;
  /** Takes away every filter, the search and the default view. */
  clear: () => void;
};

type Params = Partial<Record<string, string | string[]>>;

/** An unknown value in an address is ignored, which can only show more. */
export function readFilter(params: Params): Filter {
  const facets = FACET_NAMES.map((facet) => {
    const all: readonly FacetValue[] = FACETS[facet];
    const given = commaList(all).safeParse(String(params[facet] ?? '')).data ?? [];
    return [facet, all.filter((value) => given.includes(value))];
  });
  return {
    ...(Object.fromEntries(facets) as Record<Facet, FacetValue[]>),
    q: String(params.q ?? ''),
    defaults: params.defaults !== 'off',
  };
}

/** The same words serve the API and the app's own addresses. */
export function writeFilter(filter: Filter): FindingQuery {
  return {
    ...Object.fromEntries(FACET_NAMES.map((facet) => [facet, filter[facet].join() || undefined])),
    q: filter.q.trim() || undefined,
    defaults: filter.defaults ? undefined : 'off',
  };
}

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export const NO_FILTER = readFilter({ defaults: 'off' });

/** Sets parameters of this screen's address, even when a typed search lands after it was left. */
export function useSetParams(): (params: Params) => void {
  const navigation = useNavigation<{ setParams: (params: Params) => void }>();
  return (params) => navigation.setParams(params);
}

/** The filter in this screen's address, so that it survives a reload and can be shared. */
export function useFiltering(subject: Subject): Filtering {
  const filter = readFilter(useLocalSearchParams());
  const setParams = useSetParams();
  const change = (changes: Partial<Filter>): void =>
    setParams(writeFilter({ ...filter, ...changes }));
  return {
    subject,
    filter,
    query: { ...subject, ...writeFilter(filter) },
    change,
    toggle: (facet, value) => change({ [facet]: toggled(filter[facet], value) }),
    clear: () => change(NO_FILTER),
  };
}
