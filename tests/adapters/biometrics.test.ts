import { authenticateAsync } from 'expo-local-authentication';
import { deviceBiometrics } from '../../src/adapters/biometrics';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

const LABELS = { promptMessage: 'Unlock Wufud', cancelLabel: 'Cancel' };

test.each([
  ['user_cancel', 'failed'],
  ['lockout', 'unavailable'],
  ['unknown: -1004', 'unavailable'],
])('the system error %s counts as %s', async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });
  expect(await deviceBiometrics.authenticate(LABELS)).toBe(expectedResult);
});

test("the phone's PIN is not accepted", async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  await deviceBiometrics.authenticate(LABELS);
  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
});
