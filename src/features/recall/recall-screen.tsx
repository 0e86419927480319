import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlankSlate } from '../../components/blank-slate';
import { CameraButton } from '../../components/camera-button';
import { IconButton } from '../../components/icon-button';
import { Notice } from '../../components/notice';
import { OfflineNotice } from '../../components/offline-notice';
import { Page, PageBody, PageHeader } from '../../components/page';
import { SearchField } from '../../components/search-field';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useDecodedScans } from '../../lib/use-decoded-scans';
import { getScannedCode, getTypedCode } from './trace-code';
import { TraceResults } from './trace-results';

export function RecallScreen() {
  const { t } = useTranslation();
  const { source, forceFocus, openCamera } = useScanner();
  const [searchText, setSearchText] = useState('');
  const [isTextInvalid, setIsTextInvalid] = useState(false);
  // `key` remounts the results, so repeating a search fetches again.
  const [search, setSearch] = useState<{ key: number; code: string } | null>(null);

  function startSearch(code: string) {
    setIsTextInvalid(false);
    setSearchText(code);
    setSearch((previous) => ({ key: (previous?.key ?? 0) + 1, code }));
  }

  const { scanError, clearScanError } = useDecodedScans({
    instruction: t('recall.instruction'),
    errorMessage: t('recall.noCode'),
    decodeBarcode: getScannedCode,
    onDecode: startSearch,
  });

  function submitSearchText() {
    clearScanError();
    const code = getTypedCode(source.parseText(searchText));
    if (!code) return setIsTextInvalid(true);
    forceFocus();
    startSearch(code);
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
        <TraceResults key={search.key} code={search.code} />
      ) : (
        <PageBody>
          <OfflineNotice text={t('recall.offline')} />
          <BlankSlate
            icon="source-branch"
            title={t('recall.start.title')}
            sentence={t('recall.start.sentence')}
            action={{ label: t('recall.start.action'), onPress: openCamera }}
          />
          <Notice signal="quiet" text={t('recall.coverage')} />
        </PageBody>
      )}
    </Page>
  );
}
