import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '../../components/icon';
import { Notice } from '../../components/notice';
import { PickerSheet } from '../../components/picker-sheet';
import { QueryPickerSheet } from '../../components/query-picker-sheet';
import { Text } from '../../components/text';
import type { Handheld } from '../../lib/handheld/types/handheld';
import { useStatus } from '../../lib/status-slice';
import { useSavePreferences } from '../settings/use-save-preferences';
import { toLocationChoice } from '../setup/erp-choices';

async function fetchLocationChoices(handheld: Handheld) {
  const { locations } = await handheld.callApi('locations', {});
  return locations.map(toLocationChoice);
}

export function LocationCapsule() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const locationCode = useStatus((status) => status.locationCode);
  const assignedCode = useStatus((status) => status.account?.user.locationCode ?? null);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsSheetOpen(true)}
        className="min-h-12 flex-1 flex-row items-center gap-2 rounded-full border border-outline-variant bg-surface px-4 active:opacity-70"
      >
        <Icon name="warehouse" size={20} color="primary" />
        <Text variant="label" numberOfLines={1} className="flex-1">
          {locationCode ? t('tasks.location.current', { locationCode }) : t('tasks.location.choose')}
        </Text>
        <Icon name="chevron-down" size={20} />
      </Pressable>
      {isSheetOpen && assignedCode !== null && <AssignedLocationSheet code={assignedCode} onClose={closeSheet} />}
      {isSheetOpen && assignedCode === null && <LocationPicker onClose={closeSheet} />}
    </>
  );
}

/** Opening a document from the queue can take the user to another location. This sheet is the way back. */
function AssignedLocationSheet({ code, onClose }: { code: string; onClose: () => void }) {
  const { t } = useTranslation();
  const savePreferences = useSavePreferences();
  const selectedCode = useStatus((status) => status.locationCode);
  const deviceCode = useStatus((status) => status.preferences.locationCode);

  return (
    <PickerSheet
      title={t('tasks.location.title')}
      choices={[{ value: code, label: code, icon: 'warehouse' }]}
      selected={selectedCode}
      // Saving any `locationCode` ends the stay at the document's location.
      onPick={() => savePreferences({ locationCode: deviceCode })}
      onClose={onClose}
    >
      <Notice signal="info" text={t('tasks.location.assigned', { locationCode: code })} />
    </PickerSheet>
  );
}

function LocationPicker({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const savePreferences = useSavePreferences();
  const selectedCode = useStatus((status) => status.locationCode);
  const defaultCode = useStatus((status) => status.account?.company.settings.defaultLocation);

  return (
    <QueryPickerSheet
      title={t('tasks.location.title')}
      fetchChoices={fetchLocationChoices}
      selected={selectedCode}
      // Null follows the company's default, so a later change of the default reaches this handheld.
      onPick={(code) => savePreferences({ locationCode: code === defaultCode ? null : code })}
      onClose={onClose}
    />
  );
}
