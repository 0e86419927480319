import { router } from 'expo-router';

export function openDocument(documentId: string) {
  router.navigate({ pathname: '/work/[id]', params: { id: documentId } });
}

export function openDocumentReview(documentId: string) {
  router.navigate({ pathname: '/work/[id]/review', params: { id: documentId } }, { withAnchor: true });
}
