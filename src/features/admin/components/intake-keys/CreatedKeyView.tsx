/** Shows a new intake key for the only time, ready to copy or share. */
import { ScrollView, View } from 'react-native';

import type { CreatedIntakeKey } from '../../../../shared/api/types';
import {
  BottomBar,
  ButtonRow,
  FieldFrame,
  IconTile,
  NoticeBanner,
  ScreenContainer,
  StackHeader,
  SurfaceCard,
  ThemedText,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import {
  CARD_GAP,
  CORNER_RADIUS,
  createThemedStyles,
  SCREEN_MARGIN,
  SPACE,
} from '../../../../shared/theme';
import { formatKeyScope } from '../../utils/descriptions';
import { ADMIN_SECTIONS } from '../../utils/sections';

type Props = {
  intakeKey: CreatedIntakeKey;
  serverUrl: string;
  onShare: (key: string) => void;
  onDone: () => void;
};

export function CreatedKeyView({
  intakeKey,
  serverUrl,
  onShare,
  onDone,
}: Props) {
  const styles = useStyles();
  return (
    <ScreenContainer>
      <StackHeader title={t('admin.intakeKeys.created.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <NoticeBanner
          tone="warning"
          icon="eye-off-outline"
          title={t('admin.intakeKeys.created.warningTitle')}
          message={t('admin.intakeKeys.created.warningMessage')}
        />
        <SurfaceCard style={styles.card}>
          <View style={styles.heading}>
            <IconTile icon={ADMIN_SECTIONS.intakeKeys.icon} tone="success" />
            <View style={styles.names}>
              <ThemedText variant="cardTitle" numberOfLines={2}>
                {intakeKey.name}
              </ThemedText>
              <ThemedText
                variant="caption"
                color="secondaryText"
                numberOfLines={2}
              >
                {formatKeyScope(intakeKey)}
              </ThemedText>
            </View>
          </View>
          <FieldFrame
            label={t('admin.intakeKeys.created.key')}
            hint={t('admin.intakeKeys.created.keyHint')}
          >
            <View style={styles.value}>
              <ThemedText selectable variant="cardTitle" style={styles.key}>
                {intakeKey.key}
              </ThemedText>
            </View>
          </FieldFrame>
          <FieldFrame
            label={t('admin.intakeKeys.created.server')}
            hint={t('admin.intakeKeys.created.serverHint')}
          >
            <View style={styles.value}>
              <ThemedText selectable>{serverUrl}</ThemedText>
            </View>
          </FieldFrame>
        </SurfaceCard>
      </ScrollView>
      <BottomBar>
        <ButtonRow
          secondary={{ label: t('common.done'), onPress: onDone }}
          primary={{
            label: t('admin.intakeKeys.created.share'),
            icon: 'share-variant-outline',
            onPress: () => onShare(intakeKey.key),
          }}
        />
      </BottomBar>
    </ScreenContainer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: CARD_GAP, padding: SCREEN_MARGIN },
  card: { gap: SPACE.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  names: { flex: 1 },
  value: {
    padding: SPACE.md,
    borderRadius: CORNER_RADIUS.input,
    backgroundColor: colors.inset,
  },
  key: { letterSpacing: 0.4, fontVariant: ['tabular-nums'] },
}));
