import { MAX_PRIOR_DIVE_COUNT, profileSchema } from '@sumbi/models/accounts';
import { parseCount } from '@sumbi/models/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ScrollScreen,
  Text,
  TextField,
  useAppStore,
  useFormatter,
  useTrySave,
} from '../common';
import type { ScreenProps } from '../navigation';

export function PriorDivesScreen({ navigation }: ScreenProps<'PriorDives'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const trySave = useTrySave();
  const profile = useAppStore('records', state => state.profile);
  const patchRecord = useAppStore('records', state => state.patchRecord);
  const [text, setText] = useState(String(profile?.priorDiveCount ?? 0));
  const priorDiveCount = profileSchema.shape.priorDiveCount.safeParse(
    parseCount(text || '0'),
  ).data;

  function saveCount() {
    if (
      profile &&
      trySave(() => patchRecord('profile', profile, { priorDiveCount }))
    ) {
      navigation.goBack();
    }
  }

  return (
    <ScrollScreen>
      <Text>{t('settings.priorDives.explanation')}</Text>
      <TextField
        label={t('settings.priorDives.label')}
        hint={t('settings.priorDives.hint', {
          number: (priorDiveCount ?? 0) + 1,
        })}
        error={
          priorDiveCount === undefined
            ? t('settings.priorDives.invalid', {
                max: formatNumber(MAX_PRIOR_DIVE_COUNT),
              })
            : undefined
        }
        defaultValue={text}
        onChangeText={setText}
        inputMode="numeric"
        selectTextOnFocus
        autoFocus
      />
      <Button
        label={t('common.save')}
        disabled={priorDiveCount === undefined}
        onPress={saveCount}
      />
    </ScrollScreen>
  );
}
