import { useCameraPermissions } from 'expo-camera';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppServicesProvider } from '../../src/components/domain/app/AppServicesProvider';
import { createAppServices } from '../../src/services/appServices';
import { buildStaff, TEST_FLIGHT, TEST_NOW } from './builders';
import { createFakeDevice } from './fakeDevice';
import { buildSessionResponses, createMockServer } from './mockHttpTransport';

const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };

/**
 * Launches the whole app at `url` on a phone where `staff` signed in earlier and cached `flights`
 * and `pilgrims`. `beforeLaunch` receives that earlier launch's services.
 */
export async function renderScreen(
  url: string,
  {
    staff = buildStaff(),
    flights = [TEST_FLIGHT],
    pilgrims = [],
    responses = {},
    cameraPermission = GRANTED_PERMISSION,
    isOffline = false,
    beforeLaunch = undefined,
  } = {},
) {
  jest.useFakeTimers({ now: new Date(TEST_NOW) });
  const readPermission = async () => cameraPermission;
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([cameraPermission, readPermission, readPermission]);

  const server = createMockServer({
    ...buildSessionResponses(staff, flights, pilgrims),
    ...responses,
  });
  const device = createFakeDevice('https://api.test', server.httpTransport);
  const earlierLaunch = createAppServices(device);
  await earlierLaunch.session.signIn({ email: staff.email, password: 'unchecked' });
  await earlierLaunch.sync.refreshCaches();
  await beforeLaunch?.(earlierLaunch);
  server.isOffline = isOffline;

  const services = createAppServices(device);
  await renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppServicesProvider services={services}>{children}</AppServicesProvider>
    ),
  });
  await screen.findAllByRole('heading');
  return { device, server, services };
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

export async function pressText(text: string | RegExp) {
  await fireEvent.press(await screen.findByText(text));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
