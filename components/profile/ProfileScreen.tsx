import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AchievementsSection } from '../achievements';
import {
  EmptyState,
  ListRow,
  ScrollScreen,
  Text,
  useAppStore,
} from '../common';
import { CollectionSection } from '../encyclopedia';
import { StatsSection } from '../stats';
import { SyncNotice } from '../sync';
import { SpotShortcuts } from './SpotShortcuts';

function GuestProfile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen hasMargin={false}>
      <EmptyState
        icon="diving-scuba-mask"
        title={t('profile.guest.title')}
        message={t('profile.guest.message')}
        action={{
          label: t('common.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
      <ListRow
        icon="translate"
        title={t('profile.guest.languageAndUnits')}
        onPress={() => navigation.navigate('Settings')}
      />
      <ListRow
        icon="information-outline"
        title={t('about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </ScrollScreen>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const profile = useAppStore('records', state => state.profile);
  if (!profile) {
    return <GuestProfile />;
  }
  return (
    <ScrollScreen>
      <View style={styles.heading}>
        <Text variant="title" color="accent" role="heading">
          {profile.displayName ?? t('profile.title')}
        </Text>
        <SyncNotice />
        <SpotShortcuts />
      </View>
      <StatsSection />
      <AchievementsSection />
      <CollectionSection />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ heading: { gap: 12 } });
