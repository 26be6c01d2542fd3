import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useNextPath } from '@/components/shell/next-path';

export default function Index(): ReactNode {
  return <Redirect href={useNextPath()} />;
}
