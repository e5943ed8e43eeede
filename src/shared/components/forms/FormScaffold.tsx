/** The frame of every form screen: header, fields and a fixed submit bar. */
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { useIsOffline } from '../../store/connectionStore';
import { SCREEN_MARGIN, SPACE } from '../../theme';
import { Button } from '../buttons/Button';
import { ConnectionBanner } from '../feedback/ConnectionBanner';
import { DisabledReason } from '../feedback/DisabledReason';
import { NoticeBanner } from '../feedback/NoticeBanner';
import { StackHeader } from '../header/StackHeader';
import { BottomBar } from '../layout/BottomBar';
import { KeyboardAvoidingArea } from '../layout/KeyboardAvoidingArea';
import { ScreenContainer } from '../layout/ScreenContainer';
import { DiscardGuard } from './DiscardGuard';
import type { FormSubmission } from './useFormSubmission';

type Props = {
  title: string;
  submitLabel: string;
  submission: FormSubmission;
  children: ReactNode;
  offlineReason?: string;
};

export function FormScaffold({
  title,
  submitLabel,
  submission,
  children,
  offlineReason = t('common.offlineSave'),
}: Props) {
  const isOffline = useIsOffline();
  const { submit, isSubmitting, isDirty, hasFieldErrors, errorMessage } =
    submission;
  return (
    <ScreenContainer>
      <KeyboardAvoidingArea>
        <StackHeader title={title} />
        <ScrollView keyboardShouldPersistTaps="handled">
          <ConnectionBanner />
          <View style={styles.fields}>{children}</View>
        </ScrollView>
        <BottomBar disabledReason={isOffline ? offlineReason : null}>
          {errorMessage ? (
            <NoticeBanner tone="danger" message={errorMessage} />
          ) : null}
          {hasFieldErrors && !isOffline && (
            <DisabledReason text={t('common.checkFields')} />
          )}
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            isDisabled={isOffline}
            onPress={submit}
          />
        </BottomBar>
      </KeyboardAvoidingArea>
      <DiscardGuard isDirty={isDirty} isSubmitting={isSubmitting} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.lg, padding: SCREEN_MARGIN },
});
