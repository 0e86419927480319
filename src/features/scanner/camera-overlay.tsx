import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/button';
import { Icon, IconSquare } from '../../components/icon';
import { Notice } from '../../components/notice';
import { useAndroidBack } from '../../components/sheet';
import { Text } from '../../components/text';
import { useServices } from '../../lib/runtime';
import type { ScanPrompt } from '../../lib/scan-input/scan';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { AimingFrame } from './aiming-frame';
import { CameraPreview } from './camera-preview';
import { useCameraAccess } from './use-camera-access';

/** Mounted once, inside PaperProvider. It covers screens and sheets from `openCamera` until `closeCamera`. */
export function CameraOverlay() {
  const { source } = useScanner();
  const prompt = useSyncExternalStore(source.addListener, source.getCameraPrompt);
  // A portal, because a native modal would take the focus from the hardware scanner's input.
  return (
    prompt && (
      <Portal>
        <CameraDialog {...prompt} />
      </Portal>
    )
  );
}

function CameraDialog({ instruction, detail, feedback }: ScanPrompt) {
  const { t } = useTranslation();
  const { openDeviceSettings } = useServices();
  const { closeCamera, forceFocus } = useScanner();
  const insets = useSafeAreaInsets();
  const access = useCameraAccess();
  const [isTorchOn, setTorchOn] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const isRunning = access === 'granted' && !hasFailed;

  useAndroidBack(closeCamera);
  // Closes the soft keyboard, which would cover the buttons.
  useEffect(forceFocus, [forceFocus]);

  return (
    <View role="dialog" aria-modal aria-label={t('scanner.camera.title')} className="absolute inset-0 bg-navy">
      <StatusBar style="light" />
      {isRunning && <CameraPreview isTorchOn={isTorchOn} onError={() => setFailed(true)} />}
      {isRunning && <AimingFrame tone={feedback?.tone} />}
      <View
        className="w-full max-w-[560px] flex-1 gap-3 self-center px-4"
        style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }}
      >
        <View>
          <Text role="heading" aria-live="polite" variant="headlineLarge" tone="inverse" className="text-center">
            {instruction ?? t('scanner.camera.instruction')}
          </Text>
          {detail ? (
            <Text variant="title" tone="inverse" numberOfLines={3} className="text-center">
              {detail}
            </Text>
          ) : null}
        </View>
        <ScrollView
          className="flex-1"
          contentContainerClassName="grow justify-center"
          keyboardShouldPersistTaps="always"
        >
          {access === 'blocked' && (
            <CameraProblem message={t('scanner.camera.blocked')}>
              <Button icon="cog" label={t('scanner.camera.openSettings')} onPress={() => void openDeviceSettings()} />
            </CameraProblem>
          )}
          {hasFailed && (
            <CameraProblem message={t('scanner.camera.failed')}>
              <Button icon="refresh" label={t('common.tryAgain')} onPress={() => setFailed(false)} />
            </CameraProblem>
          )}
        </ScrollView>
        {feedback && <Notice signal={feedback.tone} text={feedback.text} />}
        <View className="flex-row gap-2">
          {isRunning && <TorchSwitch isOn={isTorchOn} onToggle={setTorchOn} />}
          <Button look="secondary" icon="close" label={t('common.close')} onPress={closeCamera} className="flex-1" />
        </View>
      </View>
    </View>
  );
}

function TorchSwitch({ isOn, onToggle }: { isOn: boolean; onToggle(isOn: boolean): void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="switch"
      aria-label={t('scanner.camera.torch')}
      aria-checked={isOn}
      onPress={() => onToggle(!isOn)}
      className={`min-h-14 w-20 items-center justify-center rounded-button active:opacity-70 ${isOn ? 'bg-warning' : 'border border-on-primary bg-navy'}`}
    >
      <Icon name={isOn ? 'flashlight' : 'flashlight-off'} size={28} color={isOn ? 'navy' : 'on-primary'} />
    </Pressable>
  );
}

function CameraProblem({ message, children }: { message: string; children: ReactNode }) {
  return (
    <View className="gap-3 rounded-panel bg-surface p-4">
      <View className="items-center">
        <IconSquare name="camera-off" hue="amber" size={52} />
      </View>
      <Text role="alert" variant="title" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
