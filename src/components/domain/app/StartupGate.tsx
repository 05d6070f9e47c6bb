import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useAppServices } from '../../../hooks/useAppServices';
import { useSession } from '../../../hooks/useSession';
import { FONT_ASSETS } from '../../../theme/typography';
import { RecoveryScreen } from './RecoveryScreen';

/** Keeps the splash screen up until the fonts and the stored state have loaded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { restoreState, startBackgroundWork } = useAppServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isRestoring = useSession((session) => session.status === 'restoring');
  const [hasRestoreFailed, setHasRestoreFailed] = useState(false);
  const isReady = (areFontsLoaded || fontError !== null) && (!isRestoring || hasRestoreFailed);

  useEffect(() => startBackgroundWork(), [startBackgroundWork]);

  useEffect(() => {
    if (isRestoring && !hasRestoreFailed) restoreState().catch(() => setHasRestoreFailed(true));
  }, [isRestoring, hasRestoreFailed, restoreState]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return hasRestoreFailed ? (
    <RecoveryScreen onRetry={() => setHasRestoreFailed(false)} />
  ) : (
    children
  );
}
