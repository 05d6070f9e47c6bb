import type { Page } from '@playwright/test';
import { toDataURL } from 'qrcode';

/** Replaces the browser's camera with a canvas stream. The app's real decoder reads its frames. */
export async function installFakeCamera(page: Page) {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      if (state !== 'granted') throw new DOMException('Permission denied', 'NotAllowedError');
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
      const context = canvas.getContext('2d');
      setInterval(() => {
        context.fillStyle = '#22343f';
        context.fillRect(0, 0, 640, 480);
        if (window.fakeCameraImage) context.drawImage(window.fakeCameraImage, 140, 60, 360, 360);
      }, 100);
      return canvas.captureStream();
    };
  });
}

/** Holds a QR code of `text` in front of the camera until the next call; null takes it away. */
export async function showQrCode(page: Page, text: string | null) {
  const imageUrl = text && (await toDataURL(text, { width: 360 }));
  await page.evaluate(async (src) => {
    const image = src && Object.assign(new Image(), { src });
    await image?.decode();
    window.fakeCameraImage = image;
  }, imageUrl);
}
