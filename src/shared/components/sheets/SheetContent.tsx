/** The inside of a sheet: heading, scrolling body, inline error and footer. */
import { memo, type ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

import {
  CORNER_RADIUS,
  createThemedStyles,
  SCREEN_MARGIN,
  SPACE,
} from '../../theme';
import { DisabledReason } from '../feedback/DisabledReason';
import { NoticeBanner } from '../feedback/NoticeBanner';
import { ThemedText } from '../primitives/ThemedText';

export type SheetContentProps = {
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Buttons that stay in view below the body. */
  footer?: ReactNode;
  errorMessage?: string | null;
  disabledReason?: string | null;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
};

type Props = SheetContentProps & {
  isClosing: boolean;
  dragHandlers: ViewProps;
};

function SheetLayout({
  title,
  subtitle,
  children,
  footer,
  errorMessage,
  disabledReason,
  isScrollable = true,
  dragHandlers,
}: Props) {
  const styles = useStyles();
  const hasFooter = [footer, errorMessage, disabledReason].some(Boolean);
  return (
    <>
      <View {...dragHandlers} style={styles.heading}>
        <View style={styles.handle} />
        <ThemedText
          role="heading"
          variant="sheetTitle"
          numberOfLines={3}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText
            variant="caption"
            color="secondaryText"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {hasFooter && (
        <View style={styles.footer}>
          {errorMessage ? (
            <NoticeBanner tone="danger" message={errorMessage} />
          ) : null}
          <DisabledReason text={disabledReason} />
          {footer}
        </View>
      )}
    </>
  );
}

/** Keeps its last props while closing, so the owner can clear its state. */
export const SheetContent = memo(
  SheetLayout,
  (_previous, next) => next.isClosing,
);

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACE.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: SPACE.md,
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: colors.strongBorder,
  },
  body: { gap: SPACE.md, paddingHorizontal: SCREEN_MARGIN },
  footer: {
    gap: SPACE.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACE.lg,
  },
}));
