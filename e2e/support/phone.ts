import { expect, type Locator, type Page } from '@playwright/test';
import { createI18n } from '../../src/i18n/createI18n';
import { installFakeCamera, showQrCode } from './fakeCamera';

const LOCAL_URL = /^(data:|blob:|(http|ws):\/\/127\.0\.0\.1:)/;
const NETWORK_FAILURE = /^(Failed to load resource|WebSocket connection)/;

/** Drives the browser preview as a user drives a phone. `t` translates into the phone's language. */
export async function createPhone(
  page: Page,
  { previewUrl, apiUrl, language, isBiometricsEnrolled },
) {
  const { t } = createI18n(language);
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(`Uncaught error: ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_FAILURE.test(message.text()))
      faults.push(message.text());
  });
  await page.route(
    (url) => !LOCAL_URL.test(url.href),
    (route) => {
      faults.push(`Request left loopback: url=${route.request().url()}`);
      return route.abort();
    },
  );
  await page.addInitScript((settings) => (window.wufudPreview = settings), {
    apiUrl,
    isBiometricsEnrolled,
  });
  await installFakeCamera(page);

  // Other tabs, and screens beneath the current one, stay in the document.
  const filterOnScreen = (locator: Locator) =>
    locator.filter({ visible: true }).and(page.locator(':not([aria-hidden="true"] *, [inert] *)'));
  const getByRole = (role, name: string | RegExp) =>
    filterOnScreen(page.getByRole(role, { name, exact: true }));
  const phone = {
    page,
    t,
    faults,
    getByRole,
    getButton: (name: string | RegExp) => getByRole('button', name),

    getText: (text: string | RegExp) => filterOnScreen(page.getByText(text, { exact: true })),
    getLabelled: (label: string | RegExp) =>
      filterOnScreen(page.getByLabel(label, { exact: true })),
    /** Of several buttons with that name, presses the topmost: a sheet's comes last in the document. */
    pressButton: (name: string | RegExp) => phone.getButton(name).last().click(),
    /** Presses the first row, card or link that shows `text`. */
    pressText: (text: string | RegExp) => phone.getText(text).first().click(),
    /** Chooses a segment, a chip or an option of a sheet. */
    chooseOption: (name: string | RegExp) => getByRole('radio', name).last().click(),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    fillField: (label: string, text: string) => phone.getLabelled(label).last().fill(text),
    goBack: () => phone.pressButton(t('common.back')),
    showQrCode: (text: string | null) => showQrCode(page, text),

    /** Cold-starts the app at `path`, keeping its storage. */
    launch: (path = '/') => page.goto(previewUrl + path),
    async submitCredentials({ email, password }) {
      await phone.fillField(t('auth.email'), email);
      await phone.fillField(t('auth.password'), password);
      await phone.pressButton(t('auth.signIn'));
    },
    /** Launches, signs in and waits until today's pilgrims are cached. */
    async signIn({ credentials }) {
      await phone.launch();
      await phone.submitCredentials(credentials);
      await expect(phone.getText(t('offline.ready'))).toBeVisible();
    },
    /** Cuts or restores the way to the API. The app itself still loads, as it does on a phone. */
    async setOffline(isOffline: boolean) {
      if (isOffline)
        await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
      else await page.unroute(`${apiUrl}/**`);
      await page.evaluate(
        (eventName) => window.dispatchEvent(new Event(eventName)),
        isOffline ? 'offline' : 'online',
      );
    },
    async lookUp(text: string) {
      await phone.openTab(t('reception.title'));
      await phone.fillField(t('pilgrims.field.passportNo'), text);
      await phone.pressButton(t('reception.findPilgrim'));
    },
  };
  return phone;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
