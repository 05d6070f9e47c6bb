import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import sirv from 'sirv';
import { signIn, type SignedInClient } from '../../server/tests/support/apiClient';
import { signInAsLead, signInAsSupervisor } from '../../server/tests/support/factories';
import { forkTestServer, type TestServer } from '../../tests/support/forkTestServer';
import { createPhone, type Phone } from './phone';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

interface TestFixtures {
  isBiometricsEnrolled: boolean;
  /** API clients for set-up and checks. `admin` resets the database. */
  admin: SignedInClient;
  lead: SignedInClient;
  supervisor: SignedInClient;
  phone: Phone;
  /** Opens another phone with its own storage. */
  addPhone: (language?: string) => Promise<Phone>;
}

export const test = baseTest.extend<TestFixtures, { server: TestServer; previewUrl: string }>({
  server: [
    async ({}, provide) => {
      const server = await forkTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  previewUrl: [
    async ({}, provide) => {
      const httpServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true, maxAge: 600 }));
      await once(httpServer.listen(0, '127.0.0.1'), 'listening');
      await provide(`http://127.0.0.1:${httpServer.address().port}`);
      httpServer.close();
    },
    { scope: 'worker' },
  ],
  isBiometricsEnrolled: [false, { option: true }],
  admin: async ({ server }, provide) => provide(await signIn(server.url, await server.reset())),
  lead: async ({ admin }, provide) => provide(await signInAsLead(admin)),
  supervisor: async ({ admin }, provide) => provide(await signInAsSupervisor(admin)),
  async addPhone({ browser, server, previewUrl, locale, isBiometricsEnrolled }, provide) {
    const phones: Phone[] = [];
    await provide(async (language = locale) => {
      const page = await browser.newPage({ locale: language });
      phones.push(
        await createPhone(page, { previewUrl, apiUrl: server.url, language, isBiometricsEnrolled }),
      );
      return phones.at(-1);
    });
    for (const { page } of phones) await page.close();
    expect(phones.flatMap((phone) => phone.faults)).toEqual([]);
  },
  phone: async ({ addPhone }, provide) => provide(await addPhone()),
});

export { expect };
