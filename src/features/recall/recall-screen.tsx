import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlankSlate } from '../../components/blank-slate';
import { CameraButton } from '../../components/camera-button';
import { FilterPills } from '../../components/filter-pills';
import { IconButton } from '../../components/icon-button';
import { Notice } from '../../components/notice';
import { OfflineNotice } from '../../components/offline-notice';
import { Page, PageBody, PageHeader } from '../../components/page';
import { SearchField } from '../../components/search-field';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useDecodedScans } from '../../lib/use-decoded-scans';
import { getScannedCodes, getTypedCodes, type TraceCodes } from './trace-codes';
import { TraceResults } from './trace-results';

export function RecallScreen() {
  const { t } = useTranslation();
  const { source, forceFocus } = useScanner();
  const [searchText, setSearchText] = useState('');
  const [isTextInvalid, setIsTextInvalid] = useState(false);
  // `key` remounts the results, so repeating a search fetches again.
  const [search, setSearch] = useState<{ key: number; codes: TraceCodes } | null>(null);

  function startSearch(codes: TraceCodes) {
    setIsTextInvalid(false);
    setSearchText(codes.code);
    setSearch((previous) => ({ key: (previous?.key ?? 0) + 1, codes }));
  }

  const { scanError, clearScanError } = useDecodedScans({
    instruction: t('recall.instruction'),
    errorMessage: t('recall.noCode'),
    decode: getScannedCodes,
    onDecode: startSearch,
  });

  function submitSearchText() {
    clearScanError();
    const codes = getTypedCodes(source.parseText(searchText));
    if (!codes) return setIsTextInvalid(true);
    forceFocus();
    startSearch(codes);
  }

  const error = scanError ?? (isTextInvalid && t('recall.invalidCode'));

  return (
    <Page>
      <PageHeader title={t('recall.title')}>
        <CameraButton />
      </PageHeader>
      <View className="w-full max-w-column gap-2 self-center px-4 py-1">
        <View className="-mr-1 flex-row items-center gap-1">
          <View className="flex-1">
            <SearchField
              label={t('recall.search')}
              value={searchText}
              onChangeText={setSearchText}
              onSubmit={submitSearchText}
            />
          </View>
          <IconButton icon="arrow-right" label={t('recall.submit')} onPress={submitSearchText} />
        </View>
        {error && <Notice signal="bad" text={error} />}
      </View>
      {search ? (
        <SearchResults key={search.key} codes={search.codes} />
      ) : (
        <PageBody>
          <OfflineNotice text={t('recall.offline')} />
          <BlankSlate icon="source-branch" title={t('recall.start.title')} sentence={t('recall.start.sentence')} />
          <Notice signal="quiet" text={t('recall.coverage')} />
        </PageBody>
      )}
    </Page>
  );
}

function SearchResults({ codes: { code, palletId } }: { codes: TraceCodes }) {
  const { t } = useTranslation();
  const [selectedCode, setSelectedCode] = useState(code);
  return (
    <>
      {palletId && (
        <View className="w-full max-w-column self-center">
          <FilterPills
            label={t('recall.codes.label')}
            options={[
              { value: code, label: t('recall.codes.lot', { code }) },
              { value: palletId, label: t('recall.codes.pallet', { code: palletId }) },
            ]}
            selected={selectedCode}
            onSelect={setSelectedCode}
          />
        </View>
      )}
      <TraceResults key={selectedCode} code={selectedCode} />
    </>
  );
}
