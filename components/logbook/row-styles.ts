import { StyleSheet } from 'react-native';
import { createThemedStyles, PAGE_MARGIN } from '../../stylesheets/theme';

export const useRowStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingHorizontal: PAGE_MARGIN,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  text: { flex: 1 },
  figures: { alignItems: 'flex-end' },
  icons: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
