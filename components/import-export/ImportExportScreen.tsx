import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppStore } from '../common';
import { ColumnMapping } from './ColumnMapping';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { Overview } from './Overview';

export function ImportExportScreen() {
  const { step, returnToPreviousStep, cancelImport } = useAppStore(
    'import',
    state => state,
  );

  usePreventRemove(step.name !== 'idle', returnToPreviousStep);
  useEffect(() => cancelImport, [cancelImport]);

  switch (step.name) {
    case 'idle':
      return <Overview fileError={step.fileError} />;
    case 'columns':
      return <ColumnMapping table={step.table} answers={step.answers} />;
    case 'preview':
      return <ImportPreview plan={step.plan} />;
    default:
      return <ImportProgress activity={step.name} fraction={step.progress} />;
  }
}
