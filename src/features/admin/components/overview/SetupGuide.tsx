/** Leads a new organization's admin through the first kiosk, printer and user. */
import { View } from 'react-native';

import {
  Button,
  Icon,
  IconButton,
  ListRow,
  SurfaceCard,
  ThemedText,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import {
  CARD_PADDING,
  CORNER_RADIUS,
  createThemedStyles,
  SPACE,
} from '../../../../shared/theme';
import { joinDetails } from '../../../../shared/utils/text';
import type { SectionName } from '../../utils/sections';
import type { SetupStep } from '../../viewmodels/useAdminViewModel';

type Props = {
  steps: readonly SetupStep[];
  isDisabled: boolean;
  onStart: (section: SectionName) => void;
  onHide: () => void;
};

/** Renders nothing when no step remains. */
export function SetupGuide({ steps, isDisabled, onStart, onHide }: Props) {
  const styles = useStyles();
  const nextStep = steps.find(step => !step.isDone);
  const doneCount = steps.filter(step => step.isDone).length;
  if (!nextStep) {
    return null;
  }
  return (
    <SurfaceCard>
      <View style={styles.heading}>
        <View style={styles.fill}>
          <ThemedText role="heading" variant="barTitle">
            {t('admin.setup.title')}
          </ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {t('admin.setup.progress', { doneCount, stepCount: steps.length })}
          </ThemedText>
        </View>
        <IconButton
          variant="plain"
          icon="close"
          label={t('admin.setup.hide')}
          onPress={onHide}
        />
      </View>
      <View style={styles.progress}>
        {steps.map(({ section }, index) => (
          <View
            key={section}
            style={[styles.segment, index < doneCount && styles.doneSegment]}
          />
        ))}
      </View>
      <View style={styles.steps}>
        {steps.map(({ section, isDone }, index) => {
          const title = t(`admin.setup.${section}.title`);
          return (
            <ListRow
              key={section}
              title={title}
              subtitle={t(`admin.setup.${section}.description`)}
              accessibilityLabel={
                isDone ? joinDetails(title, t('common.done')) : undefined
              }
              leading={<StepMark stepNumber={index + 1} isDone={isDone} />}
              hasChevron={!isDone}
              isDisabled={isDone || isDisabled}
              onPress={() => onStart(section)}
            />
          );
        })}
      </View>
      <Button
        icon="plus"
        label={t(`admin.${nextStep.section}.add`)}
        isDisabled={isDisabled}
        onPress={() => onStart(nextStep.section)}
      />
    </SurfaceCard>
  );
}

type StepMarkProps = { stepNumber: number; isDone: boolean };

function StepMark({ stepNumber, isDone }: StepMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isDone && styles.doneMark]}>
      {isDone ? (
        <Icon name="check" color="success" />
      ) : (
        <ThemedText
          variant="label"
          weight="bold"
          color="info"
          allowFontScaling={false}
        >
          {stepNumber}
        </ThemedText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  heading: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -10 },
  fill: { flex: 1 },
  progress: { flexDirection: 'row', gap: SPACE.xs },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: tints.neutral,
  },
  doneSegment: { backgroundColor: colors.primaryFill },
  // The rows bring their own horizontal padding.
  steps: { marginHorizontal: -CARD_PADDING, marginVertical: -SPACE.xs },
  mark: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: tints.info,
  },
  doneMark: { backgroundColor: tints.success },
}));
