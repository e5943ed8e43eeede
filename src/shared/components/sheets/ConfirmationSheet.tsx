/** A sheet that names the consequence of an action and asks to confirm it. */
import type { ReactNode } from 'react';

import { t } from '../../i18n';
import { ButtonRow } from '../buttons/ButtonRow';
import { ThemedText } from '../primitives/ThemedText';
import { BottomSheet, type SheetProps } from './BottomSheet';

type Props = SheetProps & {
  title: string;
  subtitle?: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isPending?: boolean;
  errorMessage?: string | null;
  /** Disables the confirm button, and says why. */
  disabledReason?: string | null;
  children?: ReactNode;
};

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  onConfirm,
  isDestructive = true,
  isPending = false,
  children,
  ...sheetProps
}: Props) {
  return (
    <BottomSheet
      {...sheetProps}
      isPending={isPending}
      footer={
        <ButtonRow
          secondary={{
            label: cancelLabel,
            isDisabled: isPending,
            onPress: sheetProps.onClose,
          }}
          primary={{
            label: confirmLabel,
            variant: isDestructive ? 'danger' : 'primary',
            isLoading: isPending,
            isDisabled: Boolean(sheetProps.disabledReason),
            onPress: onConfirm,
          }}
        />
      }
    >
      <ThemedText color="secondaryText">{message}</ThemedText>
      {children}
    </BottomSheet>
  );
}
