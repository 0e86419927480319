import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '../../components/blank-slate';
import { Page, PageBody, PageHeader } from '../../components/page';

interface UnavailableDocumentProps {
  documentNumber?: string;
  title: string;
  sentence: string;
}

export function UnavailableDocument({ documentNumber, title, sentence }: UnavailableDocumentProps) {
  const { t } = useTranslation();
  return (
    <Page>
      <PageHeader title={documentNumber ?? t('steps.document')} />
      <PageBody>
        <BlankSlate
          icon="file-lock"
          title={title}
          sentence={sentence}
          action={{ label: t('steps.openQueue'), onPress: () => router.dismissTo('/queue') }}
        />
      </PageBody>
    </Page>
  );
}
