/** The label above a form control, and the error or hint below it. */
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { SPACE } from '../../theme';
import { Icon } from '../primitives/Icon';
import { ThemedText } from '../primitives/ThemedText';

export type FieldLabelProps = {
  label: string;
  isOptional?: boolean;
  hint?: string;
};

type Props = FieldLabelProps & { errorMessage?: string; children: ReactNode };

export function FieldFrame({
  label,
  isOptional = false,
  hint,
  errorMessage,
  children,
}: Props) {
  useEffect(() => {
    if (errorMessage) {
      AccessibilityInfo.announceForAccessibility(errorMessage);
    }
  }, [errorMessage]);

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <ThemedText variant="label" style={styles.text}>
          {label}
        </ThemedText>
        {isOptional && (
          <ThemedText variant="caption" color="secondaryText">
            {t('common.optional')}
          </ThemedText>
        )}
      </View>
      {children}
      {errorMessage ? (
        <View style={styles.error}>
          <Icon name="alert-circle-outline" size={17} color="danger" />
          <ThemedText
            variant="caption"
            weight="semibold"
            color="danger"
            style={styles.text}
          >
            {errorMessage}
          </ThemedText>
        </View>
      ) : null}
      {hint && !errorMessage ? (
        <ThemedText variant="caption" color="secondaryText">
          {hint}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  error: { flexDirection: 'row', gap: SPACE.xs },
  text: { flex: 1 },
});
