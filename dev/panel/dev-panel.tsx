import { usePathname } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { ScrollView, View } from 'react-native';
import { BrandMark } from '../../src/components/brand-mark';
import { Card } from '../../src/components/card';
import { FilterPills } from '../../src/components/filter-pills';
import { Notice } from '../../src/components/notice';
import { OptionRow } from '../../src/components/option-row';
import { Text } from '../../src/components/text';
import { formatDate, joinFacts } from '../../src/lib/format';
import { useStatus } from '../../src/lib/status-slice';
import { resetIfDatasetChanged } from '../browser/device-reset';
import { deviceSwitches } from '../browser/device-switches';
import { DataTab } from './data-tab';
import { callDevRoute } from './dev-client';
import { FaultsTab } from './faults-tab';
import { LabelsTab } from './labels-tab';
import { LedgerTab } from './ledger-tab';
import { LoginsTab } from './logins-tab';
import { usePolledValue } from './use-polled-value';

const TABS = [
  { value: 'labels', label: 'Labels' },
  { value: 'logins', label: 'Logins' },
  { value: 'faults', label: 'Faults' },
  { value: 'ledger', label: 'ERP ledger' },
  { value: 'data', label: 'Date and reset' },
] as const;
type Tab = (typeof TABS)[number]['value'];

const STORE_NAMES = { memory: 'In-memory store', postgres: 'PostgreSQL' };
const STATE_POLL_INTERVAL_MS = 5_000;

const loadState = () => callDevRoute('GET /dev/state');

export default function DevPanel() {
  const { value: state, setValue: setState, hasFailed } = usePolledValue(loadState, STATE_POLL_INTERVAL_MS);
  const { airplaneMode } = useSyncExternalStore(deviceSwitches.subscribe, deviceSwitches.get);
  const isConnected = useStatus((status) => Boolean(status.account?.company.connection));

  // Signing in or out selects the tab that is needed next.
  const [selection, setSelection] = useState<{ tab: Tab; isConnected: boolean }>();
  const defaultTab = isConnected ? 'labels' : 'logins';
  if (selection && selection.isConnected !== isConnected) setSelection(undefined);
  const tab = selection?.tab ?? defaultTab;

  // Each screen has its own labels, which start at the top.
  const pathname = usePathname();
  const scrollKey = tab === 'labels' ? pathname : tab;

  const datasetId = state?.datasetId;
  useEffect(() => {
    if (datasetId) resetIfDatasetChanged(datasetId);
  }, [datasetId]);

  return (
    <View role="complementary" aria-label="Dev panel" className="flex-1">
      <View className="border-b border-surface-container bg-surface pb-2">
        <View className="flex-row items-center gap-3 px-4 pb-2 pt-4">
          <BrandMark size={48} />
          <View className="flex-1">
            <Text role="heading" variant="headline">
              Dev panel
            </Text>
            <Text variant="caption" tone="quiet">
              {state ? joinFacts(STORE_NAMES[state.store], formatDate(state.today)) : 'Connecting…'}
            </Text>
          </View>
          <Card className="w-64 overflow-hidden">
            <OptionRow
              icon="airplane"
              title="Airplane mode"
              on={airplaneMode}
              onToggle={(isOn) => deviceSwitches.set({ airplaneMode: isOn })}
            />
          </Card>
        </View>
        <FilterPills
          label="Panel section"
          options={TABS}
          selected={tab}
          onSelect={(newTab) => setSelection({ tab: newTab, isConnected })}
        />
      </View>
      <ScrollView key={scrollKey} tabIndex={0} contentContainerClassName="grow gap-5 p-4">
        {hasFailed && <Notice signal="bad" text="The dev server does not answer. Is npm run dev still running?" />}
        {tab === 'labels' && <LabelsTab />}
        {tab === 'logins' && state && <LoginsTab logins={state.logins} />}
        {tab === 'faults' && state && <FaultsTab state={state} onStateChange={setState} />}
        {tab === 'ledger' && <LedgerTab />}
        {tab === 'data' && state && <DataTab state={state} onStateChange={setState} />}
      </ScrollView>
    </View>
  );
}
