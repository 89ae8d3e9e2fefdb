import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, PAGE_MARGIN } from '../../stylesheets/theme';
import { HEADER_HEIGHT } from './HeaderBar';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from './KeyboardAwareScrollView';

interface ScreenLayoutProps {
  /** The screen's main action, fixed above the home indicator or the keyboard. */
  footer?: ReactNode;
}

/** The page below the header. It keeps its content clear of the keyboard and the home indicator. */
export function Screen({
  footer,
  children,
}: PropsWithChildren<ScreenLayoutProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise be a gap above it.
      keyboardVerticalOffset={HEADER_HEIGHT + insets.top - bottomInset}
      style={styles.screen}
    >
      <View style={styles.body}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
      <View style={{ height: bottomInset }} />
    </KeyboardAvoidingView>
  );
}

interface ScrollScreenProps
  extends ScreenLayoutProps,
    KeyboardAwareScrollViewProps {
  /** False for rows that run from edge to edge. */
  hasMargin?: boolean;
}

export function ScrollScreen({
  footer,
  hasMargin = true,
  contentContainerStyle,
  ...props
}: ScrollScreenProps) {
  const styles = useStyles();
  return (
    <Screen footer={footer}>
      <KeyboardAwareScrollView
        {...props}
        contentContainerStyle={[
          styles.content,
          hasMargin && styles.margin,
          contentContainerStyle,
        ]}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: 24 },
  margin: { gap: 20, paddingTop: PAGE_MARGIN, paddingHorizontal: PAGE_MARGIN },
  footer: {
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
}));
