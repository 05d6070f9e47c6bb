import testAccounts from '../../dev/accounts.json';
import { test as baseTest, expect } from './fixtures';

const TOAST_SELECTOR = '[role="status"]';

interface ScreenshotFixtures {
  /** Loads the dev data and signs `phone` in with that role's test login. */
  signInWithDevData: (role: 'supervisor' | 'lead' | 'admin') => Promise<void>;
  /** Saves `screenshots/<variant>/<name>.png` once loading has ended, unless `isLoading` is the subject. */
  captureScreen: (
    name: string,
    options?: { isLoading?: boolean; showsToast?: boolean },
  ) => Promise<void>;
}

/** Tag a test `@main` to also capture it in Urdu, in Indonesian and at 320 wide. */
export const test = baseTest.extend<ScreenshotFixtures>({
  signInWithDevData: ({ server, phone }, provide) =>
    provide(async (role) => {
      await server.seed();
      await phone.signIn({ credentials: testAccounts.find((account) => account.role === role) });
    }),
  captureScreen: ({ phone: { page } }, provide, { project }) =>
    provide(async (name, { isLoading, showsToast } = {}) => {
      // Lists measure their rows, and search fields debounce, before the screen is final.
      await page.waitForTimeout(400);
      if (!isLoading) await expect(page.getByRole('progressbar').first()).not.toBeInViewport();
      await page.screenshot({
        path: `screenshots/${project.name.replace('screenshots-', '')}/${name}.png`,
        animations: 'disabled',
        style: showsToast ? undefined : `${TOAST_SELECTOR} { display: none !important }`,
      });
    }),
});
