import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../common';
import { MY_SPOT_ICON } from '../my-spots';

export function SpotShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.shortcuts}>
      <Button
        variant="tonal"
        icon="heart"
        label={t('favorites.title')}
        onPress={() => navigation.navigate('Favorites')}
        style={styles.shortcut}
      />
      <Button
        variant="tonal"
        icon={MY_SPOT_ICON}
        label={t('mySpots.title')}
        onPress={() => navigation.navigate('MySpots')}
        style={styles.shortcut}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', gap: 8 },
  shortcut: { flex: 1, paddingHorizontal: 8 },
});
