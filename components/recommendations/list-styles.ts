import { StyleSheet } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';

export const listStyles = StyleSheet.create({
  header: { gap: 12, paddingTop: 12, paddingHorizontal: PAGE_MARGIN },
});
