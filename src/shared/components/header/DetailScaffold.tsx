/**
 * The layout of a detail screen. Only the title bar is fixed: the rest of the
 * header scrolls with the content, so a long title cannot cover a small screen.
 */
import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';

import {
  CORNER_RADIUS,
  createThemedStyles,
  headerTheme,
  SPACE,
} from '../../theme';
import { useContentStyle } from '../layout/useContentStyle';
import { ThemedRefreshControl } from '../lists/ThemedRefreshControl';
import { GradientHeader } from './GradientHeader';
import { StackHeader } from './StackHeader';

// The scroll view starts under the bar, and fills in its rounded corners.
const BAR_OVERLAP = CORNER_RADIUS.header;

export type DetailScaffoldHandle = {
  /** Scrolls to `offsetY`, which is the layout position of one of `children`. */
  scrollToContent: (offsetY: number) => void;
};

type Props = {
  title: string;
  action?: ReactNode;
  /** The part of the header that scrolls. */
  header?: ReactNode;
  /** A `ConnectionBanner`, between the header and the content. */
  banner?: ReactNode;
  isRefreshing: boolean;
  onRefresh: () => void;
  children: ReactNode;
  ref?: Ref<DetailScaffoldHandle>;
};

export function DetailScaffold({
  title,
  action,
  header,
  banner,
  isRefreshing,
  onRefresh,
  children,
  ref,
}: Props) {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const scrollView = useRef<ScrollViewInstance>(null);
  const contentOffsetY = useRef(0);

  useImperativeHandle(ref, () => ({
    scrollToContent: offsetY =>
      scrollView.current?.scrollTo({
        y: contentOffsetY.current + offsetY - BAR_OVERLAP - SPACE.sm,
      }),
  }));

  return (
    <>
      <StackHeader title={title} action={action} style={styles.bar} />
      <View style={styles.viewport}>
        {header ? <View style={styles.overscrollBackground} /> : null}
        <ScrollView
          ref={scrollView}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
          refreshControl={
            <ThemedRefreshControl
              refreshing={isRefreshing}
              onRefresh={onRefresh}
              progressViewOffset={BAR_OVERLAP}
              tintColor={headerTheme.colors.secondaryText}
            />
          }
        >
          {header ? (
            <GradientHeader style={styles.header}>{header}</GradientHeader>
          ) : null}
          {banner}
          <View
            style={contentStyle}
            onLayout={event => {
              contentOffsetY.current = event.nativeEvent.layout.y;
            }}
          >
            {children}
          </View>
        </ScrollView>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, scrollingHeaderGradient }) => ({
  bar: {
    zIndex: 1,
    paddingBottom: SPACE.md,
    backgroundImage: scrollingHeaderGradient,
  },
  viewport: { flex: 1, marginTop: -BAR_OVERLAP },
  // iOS shows this between the bar and the header during pull-to-refresh.
  overscrollBackground: {
    position: 'absolute',
    width: '100%',
    height: '45%',
    backgroundImage: scrollingHeaderGradient,
  },
  scrollContent: {
    flexGrow: 1,
    paddingTop: BAR_OVERLAP,
    backgroundColor: colors.background,
  },
  header: {
    marginTop: -BAR_OVERLAP,
    paddingTop: BAR_OVERLAP,
    backgroundImage: scrollingHeaderGradient,
  },
}));
