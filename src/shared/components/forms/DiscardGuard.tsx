/**
 * Keeps a form open while it is saving, so that the result is seen, and asks for
 * confirmation before navigation removes unsaved input.
 */
import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { t } from '../../i18n';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';
import { waitForSheetDismissal } from '../sheets/useSheetPresentation';
import { isCloseFormAction } from './useCloseForm';

type Props = { isDirty: boolean; isSubmitting: boolean };

export function DiscardGuard({ isDirty, isSubmitting }: Props) {
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty || isSubmitting, ({ data: { action } }) => {
    if (isCloseFormAction(action)) {
      navigation.dispatch(action);
    } else if (!isSubmitting) {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  async function discardChanges(): Promise<void> {
    setBlockedAction(null);
    await waitForSheetDismissal();
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => void discardChanges()}
    />
  );
}
