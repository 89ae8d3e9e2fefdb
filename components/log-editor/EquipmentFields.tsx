import {
  hasGasFields,
  listRecentTexts,
  OXYGEN_PRESETS,
  TANK_PRESETS,
} from '@sumbi/models/logbook';
import { compact, uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, useFormatter } from '../common';
import { formatGasMix, useNumberedDives } from '../logbook';
import { FieldRow } from './FieldRow';
import { LogInput } from './LogInput';
import { NumberInput } from './NumberInput';
import type { LogFormController } from './use-log-form';

const WETSUIT_THICKNESSES_MM = [3, 5, 7];

function GasFields({ form }: { form: LogFormController }) {
  const { t } = useTranslation();
  const { units } = useFormatter();
  return (
    <>
      <FieldRow>
        <NumberInput
          form={form}
          field="startPressureBar"
          nextField="endPressureBar"
        />
        <NumberInput form={form} field="endPressureBar" />
      </FieldRow>
      <NumberInput
        form={form}
        field="tankL"
        hint={units === 'imperial' ? t('logEditor.tankHint') : undefined}
        presets={TANK_PRESETS.map(({ name, tankL }) => ({
          label: name,
          text: String(tankL),
        }))}
      />
      <NumberInput
        form={form}
        field="oxygenPercent"
        presets={OXYGEN_PRESETS.map(oxygenPercent => ({
          label: formatGasMix(oxygenPercent, t),
          text: String(oxygenPercent),
        }))}
      />
    </>
  );
}

export function EquipmentFields({ form }: { form: LogFormController }) {
  const { t } = useTranslation();
  const dives = useNumberedDives();
  const suits = useMemo(
    () =>
      uniq([
        ...listRecentTexts(dives, log => compact([log.suit])),
        ...WETSUIT_THICKNESSES_MM.map(thicknessMm =>
          t('logEditor.wetsuit', { thicknessMm }),
        ),
        t('logEditor.drysuit'),
      ]),
    [dives, t],
  );

  return (
    <Section title={t('logEditor.equipment')}>
      {hasGasFields(form.draft.source, form.values.activity) && (
        <GasFields form={form} />
      )}
      <LogInput
        form={form}
        field="suit"
        presets={suits.map(suit => ({ label: suit, text: suit }))}
      />
      <NumberInput form={form} field="weightsKg" />
      <LogInput
        form={form}
        field="gear"
        placeholder={t('logEditor.placeholders.gear')}
        multiline
      />
    </Section>
  );
}
