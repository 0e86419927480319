import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './confirm-sheet';
import { goBack } from './page';

/** Asks before any navigation removes a dirty form, and navigates back once `isSaved` turns true. */
export function UnsavedChangesGuard({ isDirty, isSaved }: { isDirty: boolean; isSaved: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));

  // An effect, because the guard must be lifted before the navigation is dispatched.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      danger
      title={t('forms.unsaved.title')}
      message={t('forms.unsaved.message')}
      confirmLabel={t('forms.unsaved.discard')}
      cancelLabel={t('forms.unsaved.keep')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
