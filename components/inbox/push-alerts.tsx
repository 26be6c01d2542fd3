import { usePushAlerts } from '@/hooks/push';

/** Mounted once for each organization. */
export function PushAlerts(): null {
  usePushAlerts();
  return null;
}
