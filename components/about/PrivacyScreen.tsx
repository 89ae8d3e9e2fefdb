import { useTranslation } from 'react-i18next';
import { ScrollScreen, Section, Text } from '../common';

const TOPICS = [
  'guests',
  'location',
  'account',
  'media',
  'phone',
  'reviews',
  'services',
  'deletion',
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      {TOPICS.map(topic => (
        <Section key={topic} title={t(`about.privacy.${topic}.title`)}>
          <Text>{t(`about.privacy.${topic}.text`)}</Text>
        </Section>
      ))}
    </ScrollScreen>
  );
}
