import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppPressable } from '../../ui/AppPressable';
import { InlineAlert, type InlineAlertProps } from '../../ui/InlineAlert';

/** An alert that opens the Waiting changes screen. */
export function WaitingChangesLink(alertProps: Omit<InlineAlertProps, 'action'>): ReactNode {
  return (
    <AppPressable role="link" onPress={() => router.navigate('/waiting-changes')}>
      <InlineAlert {...alertProps} />
    </AppPressable>
  );
}
