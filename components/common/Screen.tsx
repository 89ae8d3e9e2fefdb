import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useContext,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, PAGE_MARGIN } from '../../stylesheets/theme';
import { HEADER_HEIGHT } from './HeaderBar';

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
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={HEADER_HEIGHT + insets.top}
      style={styles.screen}
    >
      <View style={styles.body}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
      {!isAboveTabBar && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

interface ScrollScreenProps extends ScreenLayoutProps, ScrollViewProps {
  ref?: Ref<ScrollView>;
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
      <ScrollView
        keyboardShouldPersistTaps="handled"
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
