import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

// Fast Refresh re-runs this file whenever a route changes, so it must hold no start-up side effect.
const routeContext = require.context('../app');

export function AppRouter(): ReactNode {
  return <ExpoRoot context={routeContext} />;
}
