import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, EmptyState, Icon, ScrollScreen, Text } from '../common';

const BENEFITS = [
  { name: 'offline', icon: 'cloud-off-outline' },
  { name: 'memories', icon: 'camera-outline' },
  { name: 'progress', icon: 'trophy-outline' },
] as const;

export function GuestLogbook() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen hasMargin={false}>
      <EmptyState
        icon="book-open-page-variant-outline"
        title={t('logbook.guest.title')}
        message={t('logbook.guest.message')}
        action={{
          label: t('common.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      >
        <Card style={styles.benefits}>
          {BENEFITS.map(({ name, icon }) => (
            <View key={name} style={styles.benefit}>
              <Icon name={icon} />
              <Text style={styles.text}>{t(`logbook.guest.${name}`)}</Text>
            </View>
          ))}
        </Card>
      </EmptyState>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  benefits: { alignSelf: 'stretch', marginTop: 24 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
