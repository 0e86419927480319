import type { Barcode } from '@dockbeam/core/barcode/barcode';
import { parseBarcode } from '@dockbeam/core/barcode/parse';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { BlankSlate } from '../../components/blank-slate';
import { CameraButton } from '../../components/camera-button';
import { CardList } from '../../components/card-list';
import { ConnectionStrip } from '../../components/connection-strip';
import { Loaded } from '../../components/loaded';
import { Notice } from '../../components/notice';
import { Page, PageBody, PageHeader } from '../../components/page';
import { SearchField } from '../../components/search-field';
import type { Handheld } from '../../lib/handheld/types/handheld';
import { useHandheld } from '../../lib/runtime';
import type { Tone } from '../../lib/scan-input/scan';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useScans } from '../../lib/scan-input/use-scans';
import { useAction } from '../../lib/use-action';
import { useDocumentPolling } from '../../lib/use-document-polling';
import { useQuery } from '../../lib/use-query';
import { useToday } from '../../lib/use-today';
import { describeUnknownScan } from '../documents/describe-unknown-scan';
import { DataAge } from './data-age';
import { loadLookup, requestLookupRefresh, searchStock, type Lookup } from './load-lookup';
import { LookupListRow } from './lookup-list-row';
import { lookupSlice, useCurrentLookup } from './lookup-slice';

export function LookupScreen() {
  const { t } = useTranslation();
  const handheld = useHandheld();
  const today = useToday();
  const { openCamera, closeCamera, forceFocus } = useScanner();
  const dispatch = useDispatch();
  const lookup = useCurrentLookup();
  const [searchText, setSearchText] = useState('');
  const typedCode = searchText.trim();
  const deferredTypedCode = useDeferredValue(typedCode);
  useDocumentPolling();

  /** Typed text that is not a known code stays in the search field, so that its matching items stay listed. */
  async function showBarcode(barcode: Barcode, isTyped: boolean): Promise<Tone> {
    const nextLookup = await loadLookup(handheld, barcode);
    const isKnown = nextLookup.items.length > 0;
    if (isKnown || !isTyped) {
      dispatch(lookupSlice.actions.setLookup(nextLookup));
      setSearchText('');
    }
    // The camera overlay and the soft keyboard would cover the result.
    closeCamera();
    forceFocus();
    if (!isKnown) await requestLookupRefresh(handheld, barcode);
    return isKnown ? 'good' : 'bad';
  }
  const showCodeAction = useAction((code: string) => code !== '' && showBarcode(parseBarcode(code, today), true));

  useScans((scan) => showBarcode(scan.barcode, false), { instruction: t('lookup.instruction') });

  function renderContent() {
    if (deferredTypedCode !== '') return <SearchResults text={deferredTypedCode} onSelectItem={showCodeAction.run} />;
    if (lookup) return <LookupList {...lookup} onSelectItem={showCodeAction.run} />;
    return (
      <PageBody>
        <BlankSlate
          icon="magnify-scan"
          title={t('lookup.instruction')}
          sentence={t('lookup.sentence')}
          action={{ label: t('common.scan'), onPress: openCamera }}
        />
      </PageBody>
    );
  }

  return (
    <Page>
      <PageHeader title={t('lookup.title')}>
        <CameraButton />
      </PageHeader>
      <ConnectionStrip className="mb-2" />
      <View className="w-full max-w-column gap-1 self-center px-4 pb-1">
        <SearchField
          label={t('lookup.search')}
          value={searchText}
          onChangeText={setSearchText}
          onSubmit={() => showCodeAction.run(typedCode)}
        />
        <DataAge />
        {showCodeAction.error && <Notice signal="bad" text={showCodeAction.error} />}
      </View>
      {renderContent()}
    </Page>
  );
}

interface ItemSelectionProps {
  onSelectItem: (itemNo: string) => void;
}

/** The work store is updated in place, so each load wraps it in a new object to invalidate `useMemo`. */
const loadWorkStore = async (handheld: Handheld) => ({ workStore: await handheld.getWorkStore() });

function SearchResults({ text, onSelectItem }: ItemSelectionProps & { text: string }) {
  const today = useToday();
  const storeQuery = useQuery(loadWorkStore, 'catalog');
  const { data } = storeQuery;
  const lookup = useMemo(() => {
    const barcode = parseBarcode(text, today);
    return { barcode, items: data?.workStore ? searchStock(data.workStore, barcode) : [] };
  }, [data, text, today]);
  return <Loaded query={storeQuery}>{() => <LookupList {...lookup} onSelectItem={onSelectItem} />}</Loaded>;
}

function LookupList({ barcode, items, onSelectItem }: Lookup & ItemSelectionProps) {
  const { t } = useTranslation();
  const { openCamera } = useScanner();
  return (
    <CardList
      data={items}
      criteria={barcode.raw}
      renderItem={(item) => <LookupListRow item={item} onSelectItem={onSelectItem} />}
      ListEmptyComponent={
        <BlankSlate
          icon="barcode-off"
          title={t('documents.noMatch.title')}
          sentence={describeUnknownScan(barcode, 'lookup.unknownScan')}
          action={{ label: t('common.scan'), onPress: openCamera }}
        />
      }
    />
  );
}
