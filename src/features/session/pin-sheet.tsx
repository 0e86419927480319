import { readBadgeCode } from '@dockbeam/core/barcode/own-codes';
import { pinSchema } from '@dockbeam/core/model/account';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Keypad } from '../../components/keypad';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import type { ScanHandler } from '../../lib/scan-input/scan';
import { useScans } from '../../lib/scan-input/use-scans';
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

/** Submits on the last digit. Also accepts a PIN typed on hardware keys, and another badge in place of the first. */
export function PinSheet({ title, initialBadge, children, onSubmit, onClose }: PinSheetProps) {
  const { t } = useTranslation();
  const [badge, setBadge] = useState(initialBadge);
  const [digits, setDigits] = useState('');
  const submission = useAction((pin: string) => {
    setDigits('');
    return onSubmit({ badge, pin });
  });

  function appendDigit(digit: string) {
    if (submission.busy) return;
    const pin = digits + digit;
    if (pin.length === PIN_LENGTH) void submission.run(pin);
    else setDigits(pin);
  }

  const handleScan: ScanHandler = ({ barcode }) => {
    if (pinSchema.safeParse(barcode.text).success) return submission.run(barcode.text);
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
          <ActivityIndicator aria-label={t('session.pin.checking')} color={colors.primary} />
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
