import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { askToNotify, notify } from '@/services/client/notices';
import {
  localPushChannel,
  type PushChannel,
  type PushPermission,
} from '@/services/client/push-channel';
import { showDone } from '@/services/client/toast';
import { useOrg } from './org';

function usePushChannel(): PushChannel {
  const { id } = useOrg();
  return useMemo(() => localPushChannel(id), [id]);
}

/** Read again when the app returns to the front, as it does from the system's settings. */
export function usePushPermission(): { state: PushPermission | undefined; ask: () => void } {
  const { permissionState } = usePushChannel();
  const { data, refetch } = useQuery({
    queryKey: ['push-permission'],
    queryFn: permissionState,
    staleTime: 0,
  });
  return { state: data, ask: () => void askToNotify().finally(refetch) };
}

/** Registers this device, and announces each alert. An alert also means that the screens are out of date. */
export function usePushAlerts(): void {
  const channel = usePushChannel();
  const client = useQueryClient();
  const { state } = usePushPermission();

  useEffect(() => {
    // The inbox works without a token, and the next start registers again.
    if (state) channel.register().catch(() => undefined);
  }, [channel, state]);

  useEffect(
    () =>
      channel.onReceive((alert) => {
        void client.invalidateQueries();
        const inApp = () => showDone(alert.title);
        if (state === 'granted') notify(alert).catch(inApp);
        else inApp();
      }),
    [channel, client, state],
  );
}
