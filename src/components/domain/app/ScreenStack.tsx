import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from '../../ui/useReducedMotion';

/** A stack navigator for screens that draw their own header. */
export function ScreenStack(): ReactNode {
  const isReducedMotion = useReducedMotion();
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: isReducedMotion ? 'fade' : 'default' }}
    />
  );
}
