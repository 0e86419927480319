import { router } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '../../components/card-list';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { ConnectionStrip } from '../../components/connection-strip';
import { Notice } from '../../components/notice';
import { Page, PageFooter, PageHeader } from '../../components/page';
import { formatAmount, joinFacts } from '../../lib/format';
import type { EntryView, WorkInput } from '../../lib/work/types';
import { LineSummary } from '../steps/line-summary';
import { StepFeedback } from '../steps/step-feedback';
import { useWorkView } from '../steps/steps-slice';
import { useLineViews } from '../steps/use-line-views';
import { WorkScanHandler } from '../steps/work-scan-handler';
import { useWorkSession } from '../steps/work-session-context';
import { listTrackingFields } from './describe-tracking';
import { EntryRow } from './entry-row';
import { ReviewActions } from './review-actions';
import { buildReviewRows, type ReviewRow } from './review-rows';
import { TrackingFields } from './tracking-fields';

export function ReviewScreen() {
  const { t } = useTranslation();
  const session = useWorkSession();
  const { document, access, entryCount, lineCount, openLineCount, hasPartialEntry } = useWorkView((view) => view);
  const lineViews = useLineViews();
  const rows = useMemo(() => buildReviewRows(lineViews, session.listEntries()), [lineViews, session]);
  const isShortageReport = entryCount === 0 && lineViews.some(({ shortReason }) => shortReason !== null);
  const [entryToDelete, setEntryToDelete] = useState<EntryView | null>(null);

  const returnToSteps = useCallback(
    () => router.dismissTo({ pathname: '/work/[id]', params: { id: document.id } }),
    [document.id],
  );

  // Post would discard an entry in progress, so it has to be finished or cleared first.
  useEffect(() => {
    if (hasPartialEntry) returnToSteps();
  }, [hasPartialEntry, returnToSteps]);

  async function submitInput(input: WorkInput) {
    const tone = await session.submitInput(input);
    const view = session.getView();
    const hasMoreToScan = tone === 'good' && !view.isComplete && !view.hasPartialEntry;
    if (hasMoreToScan || input.type === 'goToLine') returnToSteps();
    return tone;
  }

  function renderRow(row: ReviewRow) {
    if (row.type === 'entry') {
      return <EntryRow entry={row.entry} canPrint={document.kind === 'output'} onDelete={setEntryToDelete} />;
    }
    return (
      <View testID="review-line" className="px-1 pt-3">
        <LineSummary lineView={row.lineView} />
      </View>
    );
  }

  return (
    <Page>
      <PageHeader
        title={t('review.title', { number: document.number })}
        subtitle={joinFacts(
          t('review.entryCount', { count: entryCount }),
          t('review.linesDone', { doneCount: lineCount - openLineCount, lineCount }),
        )}
        onBack={returnToSteps}
      />
      <ConnectionStrip />
      <CardList
        data={rows}
        keyExtractor={(row) => row.key}
        renderItem={renderRow}
        ListHeaderComponent={
          entryCount === 0 ? (
            <Notice signal="quiet" text={t(isShortageReport ? 'review.shortage.notice' : 'review.empty')} />
          ) : null
        }
      />
      <PageFooter>
        {access === 'editable' ? (
          <StepFeedback isCompact onInput={submitInput} />
        ) : (
          <Notice signal="quiet" icon="file-lock" text={t(`steps.${access}.sentence`)} />
        )}
        <ReviewActions
          document={document}
          canPost={access === 'editable' && (entryCount > 0 || isShortageReport)}
          isShortageReport={isShortageReport}
          onContinue={access === 'editable' && openLineCount > 0 ? returnToSteps : undefined}
        />
      </PageFooter>
      <WorkScanHandler onInput={submitInput} />
      {entryToDelete && (
        <ConfirmSheet
          danger
          title={t('review.delete.title')}
          message={joinFacts(
            formatAmount(entryToDelete.capture.qty, entryToDelete.line.uom),
            entryToDelete.line.itemName,
          )}
          confirmLabel={t('review.delete.confirm')}
          onConfirm={() => session.submitInput({ type: 'deleteCapture', captureId: entryToDelete.capture.id })}
          onClose={() => setEntryToDelete(null)}
        >
          <TrackingFields fields={listTrackingFields(entryToDelete.capture)} />
        </ConfirmSheet>
      )}
    </Page>
  );
}
