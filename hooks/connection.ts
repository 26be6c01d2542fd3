import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { getHealth } from '@/lib/contract/health';
import { MINUTE, SECOND } from '@/lib/domain/time';
import { call } from '@/services/client/api';
import { connection } from '@/services/client/connection';

/** Whether the server is out of reach or too slow, so that what is on screen may be old. */
export function useOffline(): boolean {
  return useStore(connection, ({ reachable, slowReads }) => !reachable || slowReads > 0);
}

/**
 * Watches the server, and gives its notice. The device's own word only prompts a check: a laptop
 * with no network still reaches a server on itself, and a phone on Wi-Fi may not reach a VPN.
 */
export function useServerNotice(): string | null {
  const reachable = useStore(connection, (state) => state.reachable);
  const { data, refetch } = useQuery({
    queryKey: ['health'],
    queryFn: ({ signal }) => call(getHealth, { signal }),
    refetchInterval: reachable ? MINUTE : 5 * SECOND,
    refetchOnReconnect: false,
    retry: false,
  });

  useEffect(() => onlineManager.setOnline(reachable), [reachable]);
  useEffect(() => {
    const subscriptions = [
      addNetworkStateListener(() => void refetch()),
      AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [refetch]);

  return data?.notice ?? null;
}
