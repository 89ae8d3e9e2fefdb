import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  ProgressBar,
  Screen,
  useAppStore,
} from '../common';

interface ImportProgressProps {
  activity: 'reading' | 'saving';
  fraction: number;
}

export function ImportProgress({ activity, fraction }: ImportProgressProps) {
  const { t } = useTranslation();
  const fileName = useAppStore('import', state => state.fileName);
  const cancelImport = useAppStore('import', state => state.cancelImport);
  const title = t(`importExport.progress.${activity}`);

  return (
    <Screen>
      <EmptyState icon="file-import-outline" title={title} message={fileName}>
        <View style={styles.bar}>
          <ProgressBar fraction={fraction} label={title} />
        </View>
        {activity === 'reading' && (
          <Button
            variant="text"
            label={t('common.cancel')}
            onPress={cancelImport}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', marginVertical: 12 },
});
