import { StyleSheet, View } from 'react-native';
import { RADII, SCORE_FILLS } from '../../stylesheets/theme';
import { Icon } from '../common';

/** The check mark in the corner of a `SpeciesImage`. */
export function CollectedMark() {
  return (
    <View style={styles.mark}>
      <Icon name="check" size={16} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: SCORE_FILLS.excellent,
  },
});
