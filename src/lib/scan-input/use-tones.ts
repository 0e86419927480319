import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useCallback, useEffect } from 'react';
import type { Tone } from './scan';

/** A device with no speaker or motor still scans: the screen shows every result too. */
const carryOn = () => {};

/** A short high beep for a good scan; two low buzzes and a vibration for a bad one. */
export function useTones(): (tone: Tone) => void {
  const good = useAudioPlayer(require('../../../assets/tones/good.wav'), { keepAudioSessionActive: true });
  const bad = useAudioPlayer(require('../../../assets/tones/bad.wav'), { keepAudioSessionActive: true });

  useEffect(() => {
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(carryOn);
  }, []);

  return useCallback(
    (tone) => {
      const player = tone === 'good' ? good : bad;
      player
        .seekTo(0)
        .then(() => player.play())
        .catch(carryOn);
      if (tone === 'bad') notificationAsync(NotificationFeedbackType.Error).catch(carryOn);
    },
    [good, bad],
  );
}
