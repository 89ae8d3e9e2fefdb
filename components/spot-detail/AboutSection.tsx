import type { Spot } from '@sumbi/models/catalog';
import { useTranslation } from 'react-i18next';
import { FactRow, Section, Text, useFormatter } from '../common';

export function AboutSection({ spot }: { spot: Spot }) {
  const { t } = useTranslation();
  const { localizeText } = useFormatter();
  return (
    <Section title={t('spotDetail.about')}>
      <Text selectable>{localizeText(spot.description)}</Text>
      <FactRow label={t('spotDetail.activities')}>
        {spot.activities
          .map(value => t(`catalog.activities.${value}`))
          .join(' · ')}
      </FactRow>
      <FactRow label={t('spotDetail.siteTypes')}>
        {spot.siteTypes
          .map(value => t(`catalog.siteTypes.${value}`))
          .join(' · ')}
      </FactRow>
      <Text variant="small" color="secondaryText">
        {t('spotDetail.guideNote')}
      </Text>
    </Section>
  );
}
