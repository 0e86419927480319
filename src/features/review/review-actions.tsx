import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { CameraButton } from '../../components/camera-button';
import { Notice } from '../../components/notice';
import { useSnackbar } from '../../components/snackbar';
import type { Approver } from '../../lib/handheld/types/documents';
import type { DocumentHeader } from '../../lib/handheld/types/work-store';
import { useHandheld } from '../../lib/runtime';
import { useAction } from '../../lib/use-action';
import { PostRefusalSheet, type PostRefusal } from './post-refusal-sheet';

interface ReviewActionsProps {
  document: DocumentHeader;
  canPost: boolean;
  /** The document has shorts and no entries. */
  isShortageReport: boolean;
  /** Returns to Line Steps. Set only while lines are open. */
  onContinue?: () => void;
}

/** The Post button, and the camera button in the same corner as on Line Steps. */
export function ReviewActions({ document, canPost, isShortageReport, onContinue }: ReviewActionsProps) {
  const { t } = useTranslation();
  const { documents } = useHandheld();
  const showSnackbar = useSnackbar();
  const [refusal, setRefusal] = useState<PostRefusal | null>(null);

  async function postDocument(approver?: Approver) {
    const result = await documents.postDocument(document.id, approver);
    if (result.outcome === 'queued') {
      showSnackbar(t(isShortageReport ? 'review.shortage.queued' : 'review.queued', { number: document.number }));
      router.dismissTo({ pathname: '/flow/[kind]', params: { kind: document.kind } });
    } else if (result.outcome !== 'nothingToPost') {
      setRefusal(result);
    }
  }
  const postAction = useAction(postDocument);

  // An approval can end in a different refusal, which the approval sheet's own close must not dismiss.
  const closeSheet = () => setRefusal((current) => (current === refusal ? null : current));

  const renderPostButton = (className?: string) => (
    <Button
      icon="cloud-upload"
      label={t(isShortageReport ? 'review.shortage.action' : 'review.post')}
      disabled={!canPost}
      busy={postAction.busy}
      onPress={postAction.run}
      className={className}
    />
  );

  return (
    <>
      {postAction.error && <Notice signal="bad" text={postAction.error} />}
      {/* With lines still open, Post is not where Finish was, so that a double tap cannot post part of a document. */}
      {onContinue && renderPostButton()}
      <View className="-mr-2 flex-row items-center gap-1">
        {onContinue ? (
          <Button look="secondary" label={t('review.continue')} onPress={onContinue} className="flex-1" />
        ) : (
          renderPostButton('flex-1')
        )}
        <CameraButton />
      </View>
      {refusal && (
        <PostRefusalSheet document={document} refusal={refusal} onApprove={postDocument} onClose={closeSheet} />
      )}
    </>
  );
}
