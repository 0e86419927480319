import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useCallback, useEffect } from 'react';
import type { Tone } from './scan';

/** Audio and haptics errors are not fatal, because the screen also shows every result. */
const ignoreError = () => {};

/** A short high beep for a good scan; two low buzzes and a vibration for a bad one. */
export function useTones(): (tone: Tone) => void {
  const good = useAudioPlayer(require('../../../assets/tones/good.wav'), { keepAudioSessionActive: true });
  const bad = useAudioPlayer(require('../../../assets/tones/bad.wav'), { keepAudioSessionActive: true });

  useEffect(() => {
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(ignoreError);
  }, []);

  return useCallback(
    (tone) => {
      const player = tone === 'good' ? good : bad;
      player
        .seekTo(0)
        .then(() => player.play())
        .catch(ignoreError);
      if (tone === 'bad') notificationAsync(NotificationFeedbackType.Error).catch(ignoreError);
    },
    [good, bad],
  );
}
