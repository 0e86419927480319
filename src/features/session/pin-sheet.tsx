import { readBadgeCode } from '@dockbeam/core/barcode/own-codes';
import { pinSchema } from '@dockbeam/core/model/account';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Keypad } from '../../components/keypad';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import type { ScanHandler } from '../../lib/scan-input/scan';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useScans } from '../../lib/scan-input/use-scans';
import { useTypedText } from '../../lib/scan-input/use-typed-text';
import { useAction } from '../../lib/use-action';
import { colors } from '../../theme/tokens';

const PIN_LENGTH = 4;

interface PinSheetProps {
  title: string;
  initialBadge: string;
  children?: ReactNode;
  onSubmit: (credentials: { badge: string; pin: string }) => Promise<unknown>;
  onClose: () => void;
}

/** Submits on the last tapped digit, or on Enter for hardware keys. Scanning another badge replaces the first. */
export function PinSheet({ title, initialBadge, children, onSubmit, onClose }: PinSheetProps) {
  const { t } = useTranslation();
  const [badge, setBadge] = useState(initialBadge);
  const { clearTypedText } = useScanner();
  const [tappedDigits, setTappedDigits] = useState('');
  const digits = (tappedDigits + useTypedText().replace(/\D/g, '')).slice(0, PIN_LENGTH);

  function setDigits(nextDigits: string) {
    clearTypedText();
    setTappedDigits(nextDigits);
  }

  const submission = useAction((pin: string) => {
    setDigits('');
    return onSubmit({ badge, pin });
  });

  function appendDigit(digit: string) {
    if (submission.busy) return;
    const pin = (digits + digit).slice(0, PIN_LENGTH);
    if (pin.length === PIN_LENGTH) void submission.run(pin);
    else setDigits(pin);
  }

  const handleScan: ScanHandler = ({ barcode }) => {
    const pin = tappedDigits + barcode.text;
    if (pinSchema.safeParse(pin).success) return submission.run(pin);
    const scannedBadge = readBadgeCode(barcode.text);
    if (!scannedBadge) return 'bad';
    setBadge(scannedBadge);
    setDigits('');
    return 'good';
  };
  useScans(handleScan, { layer: 'sheet' });

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <View className="h-8 justify-center">
        {submission.busy ? (
          <ActivityIndicator accessible accessibilityLabel={t('session.pin.checking')} color={colors.primary} />
        ) : (
          <PinDots enteredCount={digits.length} />
        )}
      </View>
      {submission.error && <Notice signal="bad" text={submission.error} />}
      <Keypad onKey={appendDigit} onErase={() => setDigits(digits.slice(0, -1))} />
    </Sheet>
  );
}

function PinDots({ enteredCount }: { enteredCount: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('session.pin.progress', { entered: enteredCount, total: PIN_LENGTH })}
      className="flex-row justify-center gap-4"
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          className={`h-5 w-5 rounded-full border-2 ${index < enteredCount ? 'border-primary bg-primary' : 'border-outline'}`}
        />
      ))}
    </View>
  );
}
