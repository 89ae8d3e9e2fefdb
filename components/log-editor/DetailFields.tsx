import {
  hasBuddyName,
  listBuddyNames,
  listRecentTexts,
  toggleBuddyName,
} from '@sumbi/models/logbook';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../common';
import { useNumberedDives } from '../logbook';
import { FieldRow } from './FieldRow';
import { LogInput } from './LogInput';
import { NumberInput } from './NumberInput';
import type { LogFormController } from './use-log-form';

export function DetailFields({ form }: { form: LogFormController }) {
  const { t } = useTranslation();
  const dives = useNumberedDives();
  const recentBuddyNames = useMemo(
    () => listRecentTexts(dives, log => listBuddyNames(log.buddy)),
    [dives],
  );
  const { buddy } = form.values;

  return (
    <Section title={t('logEditor.details')}>
      <FieldRow>
        <NumberInput form={form} field="avgDepthM" nextField="waterTempC" />
        <NumberInput form={form} field="waterTempC" nextField="visibilityM" />
        <NumberInput form={form} field="visibilityM" />
      </FieldRow>
      <LogInput
        form={form}
        field="buddy"
        placeholder={t('logEditor.placeholders.buddy')}
        autoCapitalize="words"
        autoCorrect={false}
        presets={recentBuddyNames.map(name => ({
          label: name,
          text: toggleBuddyName(buddy, name),
          isSelected: hasBuddyName(buddy, name),
        }))}
      />
      <LogInput
        form={form}
        field="notes"
        placeholder={t('logEditor.placeholders.notes')}
        multiline
      />
    </Section>
  );
}
