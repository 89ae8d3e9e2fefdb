import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../stylesheets/theme';
import { Text, Touchable, useAppStore, useDeviceServices } from '../common';

/** The credit that the licence of the weather data requires beside that data. */
export function SourceCredit() {
  const { t } = useTranslation();
  const { openUrl } = useDeviceServices();
  const source = useAppStore('conditions', state => state.source);
  if (!source) {
    return null;
  }
  const { name, url } = source;
  if (!url) {
    return (
      <Text variant="small" color="secondaryText">
        {name}
      </Text>
    );
  }
  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.link}>
      <Text variant="small" color="accent">
        {t('conditions.credit', { source: name })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from enlarging the line.
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -12,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
});
