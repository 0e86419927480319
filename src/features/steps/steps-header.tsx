import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/page';
import { joinFacts } from '../../lib/format';
import { useStatus } from '../../lib/status-slice';
import { useWorkView } from './steps-slice';
import { ToolbarButton } from './toolbar-button';
import { useWorkSession } from './work-session-context';

export const StepsHeader = memo(function StepsHeader() {
  const { t } = useTranslation();
  const { number, kind, partnerName } = useWorkView((view) => view.document);
  const isOnline = useStatus((status) => status.online);
  return (
    <PageHeader title={number} subtitle={joinFacts(!isOnline && t('steps.offline'), t(`flows.${kind}`), partnerName)}>
      <ClearEntryButton />
    </PageHeader>
  );
});

function ClearEntryButton() {
  const { t } = useTranslation();
  const { submitInput } = useWorkSession();
  const hasPartialEntry = useWorkView((view) => view.hasPartialEntry);
  if (!hasPartialEntry) return null;
  return (
    <ToolbarButton icon="eraser" label={t('steps.clearEntry')} onPress={() => submitInput({ type: 'clearEntry' })} />
  );
}
