import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/page';
import { joinFacts } from '../../lib/format';
import { useStatus } from '../../lib/status-slice';
import type { WorkView } from '../../lib/work/types';
import { RetainedView } from './retained-view';
import { useWorkView } from './steps-slice';
import { ToolbarButton } from './toolbar-button';
import { useWorkSession } from './work-session-context';

const selectHasPartialEntry = (view: WorkView) => view.hasPartialEntry;

export const StepsHeader = memo(function StepsHeader() {
  const { t } = useTranslation();
  const { number, kind, partnerName } = useWorkView((view) => view.document);
  const { submitInput } = useWorkSession();
  const isOnline = useStatus((status) => status.online);
  return (
    <PageHeader title={number} subtitle={joinFacts(!isOnline && t('steps.offline'), t(`flows.${kind}`), partnerName)}>
      <RetainedView selectIsVisible={selectHasPartialEntry}>
        <ToolbarButton
          icon="eraser"
          label={t('steps.clearEntry')}
          onPress={() => submitInput({ type: 'clearEntry' })}
        />
      </RetainedView>
    </PageHeader>
  );
});
