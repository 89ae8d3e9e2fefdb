import { convertDate, parseDate, type CsvQuestion } from '@sumbi/models/import';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl, Text, useFormatter } from '../common';

type Answer = CsvQuestion['options'][number];

interface QuestionFieldProps {
  question: CsvQuestion;
  answer: Answer | undefined;
  onChange(answer: Answer): void;
}

export function QuestionField({
  question: { topic, options, example },
  answer,
  onChange,
}: QuestionFieldProps) {
  const { t } = useTranslation();
  const { formatWallClock } = useFormatter();
  const isClockDuration =
    topic === 'twoPartDuration' || topic === 'threePartDuration';

  function getOptionLabel(option: Answer): string {
    switch (option) {
      case 'DMY':
      case 'MDY':
      case 'YMD': {
        const date = convertDate(parseDate(example)!, option);
        return date
          ? formatWallClock(date, 'date')
          : t(`importExport.answers.${option}`);
      }
      case 'h':
      case 'min':
      case 's':
        return t(`importExport.answers.${option}`);
      case 'C':
      case 'F':
        return `°${option}`;
      default:
        return option;
    }
  }

  return (
    <View style={styles.field}>
      <Text weight="medium">
        {t(
          `importExport.questions.${isClockDuration ? 'clockDuration' : topic}`,
          {
            example,
          },
        )}
      </Text>
      <SegmentedControl
        options={options}
        value={answer ?? null}
        getLabel={getOptionLabel}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
