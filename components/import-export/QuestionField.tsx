import { convertDate, parseDate, type CsvQuestion } from '@sumbi/models/import';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipGroup, Text, useFormatter } from '../common';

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
    <View role="radiogroup">
      <Text weight="medium">
        {t(
          `importExport.questions.${isClockDuration ? 'clockDuration' : topic}`,
          {
            example,
          },
        )}
      </Text>
      <ChipGroup>
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            icon={option === answer ? 'radiobox-marked' : 'radiobox-blank'}
            label={getOptionLabel(option)}
            isSelected={option === answer}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
