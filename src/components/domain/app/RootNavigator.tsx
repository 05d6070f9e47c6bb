import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentStaff } from '../../../hooks/useSession';

/** Every signed-in route is inside `(app)`, so one guard covers them all, deep links included. */
export function RootNavigator(): ReactNode {
  const staff = useCurrentStaff();
  const mustChangePassword = staff?.mustChangePassword === true;
  const signedInRoute = mustChangePassword ? '(auth)/set-password' : '(app)';
  const allowedRoute = staff ? signedInRoute : '(auth)/sign-in';
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      {['(app)', '(auth)/sign-in', '(auth)/set-password'].map((routeName) => (
        <Stack.Protected
          key={routeName}
          guard={routeName === allowedRoute}
          redirectTo={allowedRoute}
        >
          <Stack.Screen name={routeName} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}
