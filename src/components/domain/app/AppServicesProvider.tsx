import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { AppServicesContext } from '../../../hooks/useAppServices';
import type { AppServices } from '../../../services/appServices';

export function AppServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactNode {
  return (
    <AppServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </AppServicesContext>
  );
}
