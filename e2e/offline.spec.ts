import { createTestFlight, createTestPilgrim } from '../server/tests/support/factories';
import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend({
  /** A cached pilgrim whom the phone has marked received while offline. */
  async queuedPilgrim({ phone, admin, supervisor }, provide) {
    const pilgrim = await createTestPilgrim(admin, {
      flightId: (await createTestFlight(admin)).id,
    });
    await phone.signIn(supervisor);
    await phone.setOffline(true);
    await phone.lookUp(pilgrim.passportNo);
    await phone.pressButton('Mark received');
    await expect(phone.getText('Offline – 1 change waiting')).toBeVisible();
    await provide(pilgrim);
  },
});

test('acceptance 9: an offline receive syncs on reconnection and the banner clears', async ({
  phone,
  admin,
  queuedPilgrim,
}) => {
  await phone.setOffline(false);
  await expect(phone.getText(/change waiting|^Offline/)).toBeHidden();
  expect((await admin.get(`/pilgrims/${queuedPilgrim.id}`)).body.status).toBe('received');
});

test('after an offline cold start, Dashboard, flight list and Pilgrim Detail show the queued receive', async ({
  phone,
  queuedPilgrim,
}) => {
  await phone.launch();
  await expect(phone.getLabelled('Received: 1')).toBeVisible();
  await phone.pressText(queuedPilgrim.flightCode);
  await phone.pressButton(/^Ahmad Fauzi.*Received$/);
  await expect(phone.getText(/Not sent yet/)).toBeVisible();
});

test('a rejected receive says who received the pilgrim first, until dismissed', async ({
  phone,
  admin,
  queuedPilgrim,
}) => {
  await admin.post(`/pilgrims/${queuedPilgrim.id}/receive`);
  await phone.setOffline(false);
  await phone.pressText('1 change was not saved');
  await expect(phone.getText(/Already received at .* by Huda Nasser/)).toBeVisible();
  await phone.pressButton('Dismiss');
  await expect(phone.getText('Everything is sent')).toBeVisible();
});

test("an admin sees another staff member's unsent change after that person signs out", async ({
  phone,
  admin,
  queuedPilgrim,
}) => {
  await phone.launch('/settings');
  await phone.pressButton('Sign out');
  await expect(phone.getText('1 change has not been sent')).toBeVisible();
  await phone.pressButton('Sign out');
  await phone.getButton('Sign in').waitFor();
  await phone.setOffline(false);
  await phone.submitCredentials(admin.credentials);
  await phone.openTab('More');
  await phone.pressText('Waiting changes');
  await expect(phone.getText(`Mark ${queuedPilgrim.fullName} received`)).toBeVisible();
  await expect(phone.getButton('Discard')).toBeVisible();
});
