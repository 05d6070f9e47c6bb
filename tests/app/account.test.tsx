import { act, screen } from 'expo-router/testing-library';
import { MINUTE_MS } from '../../server/src/rules/operationalDay';
import { buildStaff } from '../support/builders';
import { buildErrorResponse } from '../support/mockHttpTransport';
import { fillField, pressButton, renderScreen } from '../support/renderScreen';

/** Launches with biometric unlock on; each prompt takes the next of `promptResults`. */
function renderLocked(promptResults, options = {}) {
  const staff = buildStaff();
  async function beforeLaunch({ device, preferences }) {
    jest
      .spyOn(device.biometrics, 'authenticate')
      .mockImplementation(async () => promptResults.shift());
    await preferences.updatePreferences({ biometricUnlockByStaffId: { [staff.id]: true } });
  }
  return renderScreen('/', { staff, beforeLaunch, ...options });
}

test('a wrong password shows the error and keeps the email', async () => {
  const { server } = await renderScreen('/', { beforeLaunch: ({ session }) => session.signOut() });
  server.responses['POST /auth/login'] = buildErrorResponse(401, 'INVALID_CREDENTIALS');
  await fillField('Email', 'omar@test.example');
  await fillField('Password', 'incorrect');
  await pressButton('Sign in');
  expect(await screen.findByText('The email or password is not correct.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('omar@test.example')).toBeOnTheScreen();
});

test('a token that outlived an uninstall is deleted', async () => {
  const { device } = await renderScreen('/', {
    beforeLaunch: (services) => services.device.keyValueStorage.values.clear(),
  });
  expect(screen.getByText('Sign in')).toBeOnTheScreen();
  expect(await device.secureStorage.getItem('wufud.token')).toBeNull();
});

test('the biometric toggle is hidden when nothing is enrolled', async () => {
  await renderScreen('/settings');
  expect(screen.getByText('Change password')).toBeOnTheScreen();
  expect(screen.queryByText('Biometric unlock')).toBeNull();
});

test('one lockout leads to the password screen', async () => {
  await renderLocked(['unavailable']);
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('the password screen offers biometrics again when the server is unreachable', async () => {
  await renderLocked(['unavailable', 'succeeded'], { isOffline: true });
  await fillField('Password', 'any-password');
  await pressButton('Sign in');
  await pressButton('Use fingerprint or face');
  expect(await screen.findByText('Pilgrims received')).toBeOnTheScreen();
});

test.each([
  [4.9, true],
  [5, false],
])(
  'after %d minutes in the background the Dashboard is visible: %s',
  async (minutes, isVisible) => {
    const { device } = await renderLocked(['succeeded', 'failed']);
    await screen.findByText('Pilgrims received');
    await act(() => device.appLifecycle.emit('background'));
    jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
    await act(() => device.appLifecycle.emit('active'));
    expect(screen.queryByText('Pilgrims received') !== null).toBe(isVisible);
  },
);

test('Admin is not permitted for a lead', async () => {
  await renderScreen('/admin', { staff: buildStaff({ role: 'lead' }) });
  expect(screen.getByText('For admins only')).toBeOnTheScreen();
});

test('an unknown link shows the not-found screen', async () => {
  await renderScreen('/no-such-screen');
  expect(screen.getByText('This screen does not exist')).toBeOnTheScreen();
});

test('Android Back is blocked from the lock until the unlock', async () => {
  const { device } = await renderLocked(['succeeded', 'failed', 'succeeded']);
  await screen.findByText('Pilgrims received');
  const unblockPresses = jest.fn();
  const blockPresses = jest
    .spyOn(device.backButton, 'blockPresses')
    .mockReturnValue(unblockPresses);
  await act(() => device.appLifecycle.emit('background'));
  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await act(() => device.appLifecycle.emit('active'));
  expect(blockPresses).toHaveBeenCalledTimes(1);
  expect(unblockPresses).not.toHaveBeenCalled();
  await pressButton('Unlock');
  await screen.findByText('Pilgrims received');
  expect(unblockPresses).toHaveBeenCalledTimes(1);
});

test('night mode also applies to system dialogs', async () => {
  const { device, services } = await renderScreen('/settings');
  const setColorScheme = jest.spyOn(device.systemAppearance, 'setColorScheme');
  await act(() => services.preferences.updatePreferences({ theme: 'dark' }));
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
