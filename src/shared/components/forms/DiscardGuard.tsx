/** Asks for confirmation before navigation removes a screen with unsaved input. */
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

type Props = { isEnabled: boolean };

export function DiscardGuard({ isEnabled }: Props) {
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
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
