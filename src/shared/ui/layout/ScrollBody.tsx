import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useTheme } from '../../theme';
import { FocusGroup } from '../forms/FocusGroup';
import { useScreenLayout } from './Screen';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

function useContentStyle(): ViewStyle {
  const { spacing } = useTheme();
  const { contentBottomPadding } = useScreenLayout();
  return {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: contentBottomPadding,
  };
}

interface ScrollBodyProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  onRefresh?: RefreshHandler;
}

/** The scrolling content of a `Screen`, with the gutter around its children and a gap between them. */
export function ScrollBody({
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollBodyProps): ReactNode {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...scrollViewProps}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
    />
  );
}

interface FormBodyProps extends Omit<ScrollBodyProps, 'ref'> {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A `ScrollBody` that keeps the focused field and its message above the keyboard and the footer. */
export function FormBody({ onRefresh, contentContainerStyle, ...scrollViewProps }: FormBodyProps): ReactNode {
  const { sizes } = useTheme();
  const { footerHeight } = useScreenLayout();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FocusGroup>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + sizes.control}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        {...scrollViewProps}
        contentContainerStyle={[contentStyle, contentContainerStyle]}
      />
    </FocusGroup>
  );
}
