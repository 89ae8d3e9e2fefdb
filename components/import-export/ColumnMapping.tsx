import {
  isAnswered,
  listCsvQuestions,
  listIgnoredHeaders,
  listMissingFields,
  type CsvAnswers,
  type CsvTable,
} from '@sumbi/models/import';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import {
  Button,
  Notice,
  ScrollScreen,
  Section,
  Text,
  useAppStore,
} from '../common';
import { ColumnList } from './ColumnList';
import { QuestionField } from './QuestionField';
import { StepHeading } from './StepHeading';
import { useShowError } from './use-show-error';
import { useSpotNaming } from './use-spot-naming';

interface ColumnMappingProps {
  table: CsvTable;
  answers: CsvAnswers;
}

export function ColumnMapping({ table, answers }: ColumnMappingProps) {
  const { t } = useTranslation();
  const naming = useSpotNaming();
  const showError = useShowError();
  const setAnswers = useAppStore('import', state => state.setAnswers);
  const previewTable = useAppStore('import', state => state.previewTable);
  const questions = useMemo(() => listCsvQuestions(table), [table]);
  const ignoredHeaders = useMemo(() => listIgnoredHeaders(table), [table]);

  function getBlockingMessage(): string | undefined {
    const [missingField] = listMissingFields(table);
    if (missingField) {
      return t('importExport.columns.missing', {
        field: t(`importExport.fields.${missingField}`),
      });
    }
    const count = questions.filter(
      question => !isAnswered(question, answers),
    ).length;
    return count > 0
      ? t('importExport.columns.unanswered', { count })
      : undefined;
  }
  const blockingMessage = getBlockingMessage();

  return (
    <ScrollScreen
      hasMargin={false}
      footer={
        <>
          {blockingMessage && (
            <Text
              variant="label"
              color="caution"
              align="center"
              aria-live="polite"
            >
              {blockingMessage}
            </Text>
          )}
          <Button
            label={t('importExport.columns.continue')}
            disabled={blockingMessage !== undefined}
            onPress={() => previewTable(naming).catch(showError)}
          />
        </>
      }
    >
      <View style={styles.heading}>
        <StepHeading title={t('importExport.columns.title')} />
        {questions.map(question => (
          <QuestionField
            key={question.topic}
            question={question}
            answer={answers[question.topic]}
            onChange={answer =>
              setAnswers({ ...answers, [question.topic]: answer })
            }
          />
        ))}
        <Section title={t('importExport.columns.section')}>
          <Text color="secondaryText">
            {t('importExport.columns.hint', {
              mappedCount: table.columns.filter(column => column.field).length,
              totalCount: table.columns.length,
            })}
          </Text>
          {ignoredHeaders.length > 0 && (
            <Notice
              icon="table-column-remove"
              message={t('importExport.columns.ignoredHeaders', {
                headers: ignoredHeaders.join(', '),
              })}
            />
          )}
        </Section>
      </View>
      <ColumnList table={table} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { padding: PAGE_MARGIN, paddingBottom: 8, gap: 16 },
});
