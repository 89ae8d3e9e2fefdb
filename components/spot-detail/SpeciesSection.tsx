import type { Spot } from '@sumbi/models/catalog';
import { useTranslation } from 'react-i18next';
import { Section } from '../common';
import { SpeciesStrip } from '../species';

export function SpeciesSection({ spot: { speciesIds } }: { spot: Spot }) {
  const { t } = useTranslation();
  if (speciesIds.length === 0) {
    return null;
  }
  return (
    <Section title={t('spotDetail.species')} count={speciesIds.length}>
      <SpeciesStrip speciesIds={speciesIds} />
    </Section>
  );
}
