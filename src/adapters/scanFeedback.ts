import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import alreadyReceivedSound from '../../assets/sounds/already-received.wav';
import needsDecisionSound from '../../assets/sounds/needs-decision.wav';
import notFoundSound from '../../assets/sounds/not-found.wav';
import receivedSound from '../../assets/sounds/received.wav';

const KEEP_AWAKE_TAG = 'continuousScanning';

const SIGNALS = {
  received: {
    sound: receivedSound,
    playHaptic: () => notificationAsync(NotificationFeedbackType.Success),
  },
  alreadyReceived: {
    sound: alreadyReceivedSound,
    playHaptic: () => notificationAsync(NotificationFeedbackType.Warning),
  },
  needsDecision: {
    sound: needsDecisionSound,
    playHaptic: () => impactAsync(ImpactFeedbackStyle.Heavy),
  },
  notFound: {
    sound: notFoundSound,
    playHaptic: () => notificationAsync(NotificationFeedbackType.Error),
  },
};

export type ScanSignal = keyof typeof SIGNALS;

/** Best effort: a phone that cannot vibrate, play or stay awake must still scan. */
export interface ScanFeedback {
  playSignal: (signal: ScanSignal) => void;
  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake: () => () => void;
}

export function createDeviceScanFeedback(): ScanFeedback {
  const playersBySignal: Partial<Record<ScanSignal, AudioPlayer>> = {};

  async function playSound(signal: ScanSignal): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    const player = (playersBySignal[signal] ??= createAudioPlayer(SIGNALS[signal].sound));
    await player.seekTo(0);
    player.play();
  }

  return {
    playSignal: (signal) =>
      void Promise.allSettled([SIGNALS[signal].playHaptic(), playSound(signal)]),
    keepScreenAwake() {
      const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
      return () =>
        void activation.then(() => deactivateKeepAwake(KEEP_AWAKE_TAG)).catch(() => undefined);
    },
  };
}
