import type { SystemBanners } from '../../src/adapters/systemBanners';
import { darkColors } from '../../src/theme/colors';

const BANNER_DURATION_MS = 6000;
const BANNER_STYLE = `
  position: fixed; top: 8px; left: 50%; transform: translateX(-50%); width: min(340px, 85vw);
  padding: 12px 16px; border-radius: 18px; font: 14px/1.4 system-ui; white-space: pre-line;
  background: ${darkColors.surfaceMuted}; color: ${darkColors.text}; pointer-events: none;`;

/** Draws what a phone would show as a system banner. It cannot be pressed. */
export function createBrowserBanners(): SystemBanners {
  const element = Object.assign(document.createElement('div'), { ariaHidden: 'true', dir: 'auto' });
  const textElement = element.appendChild(document.createElement('span'));
  element.dataset.testid = 'system-banner';
  element.style.cssText = BANNER_STYLE;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  return {
    requestPermission: () => Promise.resolve(),
    showBanner({ title, body = '' }) {
      textElement.textContent = `${title}\n${body}`;
      element.hidden = false;
      document.body.append(element);
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => (element.hidden = true), BANNER_DURATION_MS);
      return Promise.resolve();
    },
    dismissBanners: () => Promise.resolve(element.remove()),
    onPress: () => () => undefined,
  };
}
