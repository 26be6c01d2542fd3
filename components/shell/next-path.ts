import { useLocalSearchParams } from 'expo-router';

export const HOME = '/feed';

/** Where `?next=` says to go, as long as that is inside the app. */
export function useNextPath(): string {
  const { next } = useLocalSearchParams();
  return typeof next === 'string' && /^\/[a-z]/.test(next) ? next : HOME;
}
