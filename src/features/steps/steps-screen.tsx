import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { ConnectionStrip } from '../../components/connection-strip';
import { Page } from '../../components/page';
import type { WorkInput } from '../../lib/work/types';
import { ColleaguesPill } from '../documents/colleagues-pill';
import { openDocumentReview } from '../documents/open-document';
import { CompletedSteps } from './completed-steps';
import { CurrentStep } from './current-step';
import { LineCard } from './line-card';
import { LinesSheet } from './lines-sheet';
import { ManualEntrySheet } from './manual-entry-sheet';
import { ProblemSheet } from './problem-sheet';
import { StepsHeader } from './steps-header';
import { useWorkView } from './steps-slice';
import { StepsToolbar } from './steps-toolbar';
import { UnavailableDocument } from './unavailable-document';
import { WorkScanHandler } from './work-scan-handler';
import { useWorkSession } from './work-session-context';

/** Below this usable height, in units of the font scale, the screen uses its dense layout. */
const COMPACT_HEIGHT = 720;

const ENTRY_DISCARDING_INPUTS: WorkInput['type'][] = ['goToLine', 'skipLine', 'reportShort', 'cancelShort'];

export function StepsScreen() {
  const { t } = useTranslation();
  const access = useWorkView((view) => view.access);
  const documentNumber = useWorkView((view) => view.document.number);
  if (access === 'editable') return <EditableSteps />;
  return (
    <UnavailableDocument
      documentNumber={documentNumber}
      title={t(`steps.${access}.title`)}
      sentence={t(`steps.${access}.sentence`)}
    />
  );
}

function EditableSteps() {
  const { t } = useTranslation();
  const session = useWorkSession();
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCompact = (height - insets.top - insets.bottom) / fontScale < COMPACT_HEIGHT;
  const documentId = useWorkView((view) => view.document.id);
  const [activeSheet, setActiveSheet] = useState<'lines' | 'problem' | 'manualEntry' | null>(null);
  const [blockedAction, setBlockedAction] = useState<{ runAction: () => void } | null>(null);
  const closeSheet = () => setActiveSheet(null);
  const openManualEntry = useCallback(() => setActiveSheet('manualEntry'), []);

  const submitInput = useCallback(
    async (input: WorkInput) => {
      const wasComplete = session.getView().isComplete;
      const tone = await session.submitInput(input);
      if (!wasComplete && session.getView().isComplete) {
        setActiveSheet(null);
        openDocumentReview(documentId);
      }
      return tone;
    },
    [session, documentId],
  );

  function submitScannedInput(input: WorkInput) {
    // An open sheet would hide the result, and its choices would then apply to another line.
    closeSheet();
    return submitInput(input);
  }

  /** Runs `runAction` at once, or after confirmation if it would abandon a partial entry. */
  const guardPartialEntry = useCallback(
    (runAction: () => void) => (session.getView().hasPartialEntry ? setBlockedAction({ runAction }) : runAction()),
    [session],
  );

  const submitGuardedInput = useCallback(
    (input: WorkInput) => {
      if (ENTRY_DISCARDING_INPUTS.includes(input.type)) guardPartialEntry(() => submitInput(input));
      else void submitInput(input);
    },
    [guardPartialEntry, submitInput],
  );

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!session.getView().hasPartialEntry) return;
        event.preventDefault();
        setBlockedAction({ runAction: () => navigation.dispatch(event.data.action) });
      }),
    [navigation, session],
  );

  return (
    <Page>
      <StepsHeader />
      {!isCompact && <ConnectionStrip className="mb-2" />}
      <View className={`w-full max-w-column flex-1 self-center ${isCompact ? 'gap-1 px-2 pb-1' : 'gap-3 px-4 pb-3'}`}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="always"
          className="shrink grow-0"
          contentContainerClassName={isCompact ? 'gap-1' : 'gap-3'}
        >
          <LineCard isCompact={isCompact} />
          <CompletedSteps isCompact={isCompact} />
          <ColleaguesPill documentId={documentId} />
        </ScrollView>
        <CurrentStep isCompact={isCompact} onInput={submitGuardedInput} onManualEntry={openManualEntry} />
      </View>
      <StepsToolbar
        onProblem={() => setActiveSheet('problem')}
        onLines={() => setActiveSheet('lines')}
        onFinish={() => guardPartialEntry(() => openDocumentReview(documentId))}
      />
      <WorkScanHandler onInput={submitScannedInput} />
      {activeSheet === 'lines' && <LinesSheet onInput={submitGuardedInput} onClose={closeSheet} />}
      {activeSheet === 'problem' && <ProblemSheet onInput={submitGuardedInput} onClose={closeSheet} />}
      {activeSheet === 'manualEntry' && <ManualEntrySheet onInput={submitInput} onClose={closeSheet} />}
      {blockedAction && (
        <ConfirmSheet
          danger
          title={t('steps.leave.title')}
          message={t('steps.leave.message')}
          confirmLabel={t('steps.leave.confirm')}
          cancelLabel={t('steps.leave.cancel')}
          onConfirm={() => session.submitInput({ type: 'clearEntry' }).then(blockedAction.runAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Page>
  );
}
