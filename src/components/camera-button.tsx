import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useScanner } from '../lib/scan-input/scan-provider';
import { gradients, shadows } from '../theme/tokens';
import { Icon } from './icon';
import { IconButton } from './icon-button';

const SHADOW_STYLE = { boxShadow: shadows.glow };
const GRADIENT_STYLE = [StyleSheet.absoluteFill, { borderRadius: 28 }];

/** Opens the camera for the active `useScans` handler. Intended for a page header. */
export function CameraButton() {
  const { t } = useTranslation();
  const { openCamera } = useScanner();
  return <IconButton large look="tinted" icon="barcode-scan" label={t('common.scanWithCamera')} onPress={openCamera} />;
}

/** The prominent variant for bottom bars. */
export function RoundCameraButton() {
  const { t } = useTranslation();
  const { openCamera } = useScanner();
  return (
    <Pressable
      role="button"
      aria-label={t('common.scanWithCamera')}
      onPress={() => openCamera()}
      style={SHADOW_STYLE}
      className="h-14 w-14 items-center justify-center rounded-full bg-primary active:opacity-70"
    >
      <LinearGradient colors={gradients.action} start={[0, 0]} end={[1, 1]} style={GRADIENT_STYLE} />
      <Icon name="barcode-scan" size={28} color="on-primary" />
    </Pressable>
  );
}
