import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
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
  const navigation = useNavigation();
  const profile = useAppStore('records', state => state.profile);
  if (!profile) {
    return <GuestProfile />;
  }
  return (
    <ScrollScreen hasMargin={false}>
      <View style={styles.sections}>
        <Text variant="title" color="accent" role="heading">
          {profile.displayName ?? t('profile.title')}
        </Text>
        <SyncNotice />
        <StatsSection />
        <AchievementsSection />
        <CollectionSection />
      </View>
      <ListRow
        icon="heart-outline"
        title={t('favorites.title')}
        onPress={() => navigation.navigate('Favorites')}
      />
      <ListRow
        icon="flag-variant-outline"
        title={t('mySpots.title')}
        onPress={() => navigation.navigate('MySpots')}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 20, padding: PAGE_MARGIN },
});
