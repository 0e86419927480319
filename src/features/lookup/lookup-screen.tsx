import type { Barcode } from '@dockbeam/core/barcode/barcode';
import { parseBarcode } from '@dockbeam/core/barcode/parse';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { BlankSlate } from '../../components/blank-slate';
import { CameraButton } from '../../components/camera-button';
import { CardList } from '../../components/card-list';
import { ConnectionStrip } from '../../components/connection-strip';
import { Loaded } from '../../components/loaded';
import { Page, PageBody, PageHeader } from '../../components/page';
import { SearchField } from '../../components/search-field';
import { useHandheld } from '../../lib/runtime';
import type { Tone } from '../../lib/scan-input/scan';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useScans } from '../../lib/scan-input/use-scans';
import { useDocumentPolling } from '../../lib/use-document-polling';
import { useQuery } from '../../lib/use-query';
import { useToday } from '../../lib/use-today';
import { describeUnknownScan } from '../documents/describe-unknown-scan';
import { DataAge } from './data-age';
import { findStock, loadLookup, requestLookupRefresh } from './load-lookup';
import { LookupListRow } from './lookup-list-row';
import { lookupSlice } from './lookup-slice';

export function LookupScreen() {
  const { t } = useTranslation();
  const handheld = useHandheld();
  const today = useToday();
  const { openCamera, closeCamera } = useScanner();
  const dispatch = useDispatch();
  const barcode = useSelector(lookupSlice.selectSlice);
  const [searchText, setSearchText] = useState('');
  useDocumentPolling();

  async function showBarcode(nextBarcode: Barcode): Promise<Tone> {
    dispatch(lookupSlice.actions.setBarcode(nextBarcode));
    if ((await findStock(handheld, nextBarcode)).length > 0) return 'good';
    await requestLookupRefresh(handheld, nextBarcode);
    return 'bad';
  }

  function submitSearch() {
    if (searchText.trim() !== '') void showBarcode(parseBarcode(searchText.trim(), today));
  }

  useScans(
    (scan) => {
      closeCamera();
      setSearchText('');
      return showBarcode(scan.barcode);
    },
    { instruction: t('lookup.instruction') },
  );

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
          onSubmit={submitSearch}
        />
        <DataAge />
      </View>
      {barcode ? (
        <LookupResults barcode={barcode} />
      ) : (
        <PageBody>
          <BlankSlate
            icon="magnify-scan"
            title={t('lookup.instruction')}
            sentence={t('lookup.sentence')}
            action={{ label: t('common.scan'), onPress: openCamera }}
          />
        </PageBody>
      )}
    </Page>
  );
}

function LookupResults({ barcode }: { barcode: Barcode }) {
  const { t } = useTranslation();
  const { openCamera } = useScanner();
  const lookupQuery = useQuery(
    useCallback((handheld) => loadLookup(handheld, barcode), [barcode]),
    'catalog',
  );
  return (
    <Loaded query={lookupQuery}>
      {(items) => (
        <CardList
          data={items}
          getItemType={(item) => item.type}
          renderItem={(item) => <LookupListRow item={item} />}
          ListEmptyComponent={
            <BlankSlate
              icon="barcode-off"
              title={t('documents.noMatch.title')}
              sentence={describeUnknownScan(barcode, 'lookup.unknownScan')}
              action={{ label: t('common.scan'), onPress: openCamera }}
            />
          }
        />
      )}
    </Loaded>
  );
}
