import type { ReactNode } from 'react';
import { ScreenStack } from '../../src/components/domain/app/ScreenStack';
import { BiometricOffer } from '../../src/components/domain/auth/BiometricOffer';
import { useOpenPressedBanners } from '../../src/components/domain/notifications/useOpenNotification';

/** Puts the tabs beneath a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactNode {
  useOpenPressedBanners();
  return (
    <>
      <ScreenStack />
      <BiometricOffer />
    </>
  );
}
