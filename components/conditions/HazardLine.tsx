import type { SpotHazard } from '@sumbi/models/catalog';
import { useTranslation } from 'react-i18next';
import { Text } from '../common';

/** The permanent hazards of a site, which no forecast includes. */
export function HazardLine({ hazards }: { hazards: SpotHazard[] }) {
  const { t } = useTranslation();
  if (hazards.length === 0) {
    return null;
  }
  const names = hazards.map(hazard => t(`catalog.hazards.${hazard}`));
  return (
    <Text variant="caption" weight="medium">
      {t('conditions.hazards', { hazards: names.join(' · ') })}
    </Text>
  );
}
