import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { AppearanceProvider } from '../src/components/domain/app/AppearanceProvider';
import { RecoveryScreen } from '../src/components/domain/app/RecoveryScreen';
import { RootNavigator } from '../src/components/domain/app/RootNavigator';
import { StartupGate } from '../src/components/domain/app/StartupGate';
import { LockGate } from '../src/components/domain/auth/LockGate';

/** Services live outside the React tree, so a render error loses no queued op. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppearanceProvider>
      <RecoveryScreen onRetry={retry} />
    </AppearanceProvider>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <AppearanceProvider>
      <StartupGate>
        <LockGate>
          <RootNavigator />
        </LockGate>
      </StartupGate>
    </AppearanceProvider>
  );
}
