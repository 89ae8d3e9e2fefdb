import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, PAGE_MARGIN } from '../../stylesheets/theme';
import {
  ListHeading,
  ListRow,
  ScrollScreen,
  Section,
  Text,
  useDeviceServices,
  Wordmark,
} from '../common';
import type { ScreenProps } from '../navigation';
import { CREDITS } from './credits';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { appVersion, openUrl } = useDeviceServices();

  return (
    <ScrollScreen hasMargin={false}>
      <View style={styles.banner}>
        <Wordmark height={44} />
        <Text color="onPrimary" align="center">
          {t('about.nameOrigin')}
        </Text>
        <Text variant="caption" color="onPrimary">
          {t('about.version', { version: appVersion })}
        </Text>
      </View>
      <ListRow
        icon="shield-lock-outline"
        title={t('about.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Section title={t('about.catalogTitle')} style={styles.section}>
        <Text>{t('about.catalogNote')}</Text>
      </Section>
      <ListHeading title={t('about.creditsTitle')} />
      {CREDITS.map(credit => (
        <ListRow
          key={credit.name}
          title={credit.name}
          subtitle={t(`about.creditRoles.${credit.role}`)}
          onPress={() => openUrl(credit.url)}
        />
      ))}
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    alignItems: 'center',
    gap: 12,
    padding: 24,
    backgroundColor: colors.primary,
  },
  section: { paddingTop: 20, paddingHorizontal: PAGE_MARGIN },
}));
