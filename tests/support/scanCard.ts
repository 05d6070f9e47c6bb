import { act, screen } from 'expo-router/testing-library';

const FRAME_INTERVAL_MS = 40;

/** Reports `text` in `frameCount` consecutive frames, as a camera does while a card is held in view. */
export async function scanCard(text: string, frameCount = 5) {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const { onBarcodeScanned } = screen.getByTestId('camera').props;
    await act(async () => {
      onBarcodeScanned({ data: text });
      await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);
    });
  }
}
