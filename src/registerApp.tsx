import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import type { DeviceServices } from './adapters/deviceServices';
import { AppRouter } from './AppRouter';
import { AppServicesProvider } from './components/domain/app/AppServicesProvider';
import { createAppServices } from './services/appServices';

/** Starts the app on `deviceServices`. An entry point may pass a `Container` to render around the screens. */
export function registerApp(
  deviceServices: DeviceServices,
  Container: ComponentType<PropsWithChildren> = Fragment,
): void {
  const services = createAppServices(deviceServices);
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <AppServicesProvider services={services}>
      <Container>
        <AppRouter />
      </Container>
    </AppServicesProvider>
  ));
}
