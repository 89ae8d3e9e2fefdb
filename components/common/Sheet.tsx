import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import { createThemedStyles, PAGE_MARGIN } from '../../stylesheets/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called when the closing animation ends, whether the user or `isOpen` closed the sheet. */
  onClose(): void;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  /** False for rows that run from edge to edge. */
  hasMargin?: boolean;
}

/** A bottom sheet whose content scrolls. Long or searchable lists belong on a screen instead. */
export function Sheet({
  isOpen,
  title,
  onClose,
  footer,
  hasMargin = true,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef<ActionSheetRef>(null);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.show();
    } else if (sheetRef.current?.isOpen()) {
      sheetRef.current.hide();
    }
  }, [isOpen]);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      onClose={() => onClose()}
      defaultOverlayOpacity={0.5}
      // The backdrop has no label. Screen readers use the close button.
      backdropProps={{ accessible: false, 'aria-hidden': true }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
    >
      <View style={styles.heading}>
        <Text
          variant="figure"
          color="accent"
          role="heading"
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('common.close')}
          onPress={() => sheetRef.current?.hide()}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, hasMargin && styles.margin]}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: colors.elevated,
  },
  indicator: { width: 40, height: 4, backgroundColor: colors.divider },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PAGE_MARGIN,
    paddingRight: 4,
  },
  title: { flex: 1 },
  scrollView: { flexShrink: 1 },
  content: { paddingBottom: PAGE_MARGIN },
  margin: { gap: 16, paddingHorizontal: PAGE_MARGIN },
  footer: {
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
}));
