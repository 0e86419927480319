import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { useSnackbar } from '../../components/snackbar';
import type { Approver } from '../../lib/handheld/types/documents';
import type { DocumentHeader } from '../../lib/handheld/types/work-store';
import { useHandheld } from '../../lib/runtime';
import { useScans } from '../../lib/scan-input/use-scans';
import { useAction } from '../../lib/use-action';
import { PostRefusalSheet, type PostRefusal } from './post-refusal-sheet';

export function PostButton({ document, disabled }: { document: DocumentHeader; disabled: boolean }) {
  const { t } = useTranslation();
  const { documents } = useHandheld();
  const showSnackbar = useSnackbar();
  const [refusal, setRefusal] = useState<PostRefusal | null>(null);
  const [isPosting, setIsPosting] = useState(false);

  // Post discards an entry in progress, so a scan accepted during its stale check would be lost.
  useScans(() => 'bad', { enabled: isPosting, layer: 'sheet' });

  async function postDocument(approver?: Approver) {
    setIsPosting(true);
    const result = await documents.postDocument(document.id, approver).finally(() => setIsPosting(false));
    if (result.outcome === 'queued') {
      showSnackbar(t('review.queued', { number: document.number }));
      router.dismissTo({ pathname: '/flow/[kind]', params: { kind: document.kind } });
    } else if (result.outcome !== 'nothingToPost') {
      setRefusal(result);
    }
  }
  const postAction = useAction(postDocument);

  // An approval can end in a different refusal, which the approval sheet's own close must not dismiss.
  const closeSheet = () => setRefusal((current) => (current === refusal ? null : current));

  return (
    <>
      {postAction.error && <Notice signal="bad" text={postAction.error} />}
      <Button
        icon="cloud-upload"
        label={t('review.post')}
        disabled={disabled}
        busy={postAction.busy}
        onPress={postAction.run}
      />
      {refusal && (
        <PostRefusalSheet document={document} refusal={refusal} onApprove={postDocument} onClose={closeSheet} />
      )}
    </>
  );
}
