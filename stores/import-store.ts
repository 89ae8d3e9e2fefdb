import {
  ImportFileError,
  listUnusedSpotIds,
  mapColumn,
  MAX_IMPORT_SIZE_BYTES,
  parseCsvTable,
  planImport,
  readLogbookFile,
  scaleProgress,
  type CsvAnswers,
  type CsvField,
  type CsvTable,
  type FileContent,
  type ImportContext,
  type ImportPlan,
  type ImportReceipt,
  type ParsedLogbook,
  type Task,
} from '@sumbi/models/import';
import { MAX_BATCH_SIZE } from '@sumbi/models/records';
import { chunk, pick } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { findCountryCode } from '../services/country-lookup';
import { COUNTRY_NAMES } from '../services/country-names';
import type { DeviceServices } from '../services/device-services';
import type { PickedDocument } from '../services/document-service';
import { runTask } from '../services/run-task';
import type { AccountStore } from './account-store';
import type { AchievementsState } from './achievements-store';
import type { CatalogState } from './catalog-store';
import type { RecordsStore } from './records-store';

const RECEIPT_KEY = 'lastImport';
/** The share of the progress bar that parsing takes. Matching sites and duplicates takes the rest. */
const PARSE_PROGRESS = 0.9;

/** How to name spots in the user's language. */
export type SpotNaming = Pick<
  ImportContext,
  'language' | 'unknownSpotName' | 'formatCoordinates'
>;

export interface ColumnsStep {
  name: 'columns';
  table: CsvTable;
  answers: CsvAnswers;
}

export type ImportStep =
  | { name: 'idle'; fileError?: ImportFileError }
  | { name: 'reading' | 'saving'; progress: number }
  | ColumnsStep
  | { name: 'preview'; plan: ImportPlan; previousStep?: ColumnsStep };

/** The asynchronous methods reject if the device fails to read or write. */
export interface ImportState {
  step: ImportStep;
  fileName: string;
  lastImport: ImportReceipt | null;
  readDocument(picked: PickedDocument, naming: SpotNaming): Promise<void>;
  setColumnField(index: number, field: CsvField | null): void;
  setAnswers(answers: CsvAnswers): void;
  previewTable(naming: SpotNaming): Promise<void>;
  /** The dives that were saved before a failure stay, and `lastImport` lists them. */
  savePlan(plan: ImportPlan): Promise<void>;
  /** Neither of the next two methods interrupts a save. */
  returnToPreviousStep(): void;
  cancelImport(): void;
  /** Deletes `logIds`, then the My Spots of `lastImport` that are unedited and unused. */
  undoLastImport(logIds: string[]): void;
}

export function createImportStore({
  accountStore,
  recordsStore,
  catalogStore,
  achievementsStore,
  deviceServices: { createUuid },
}: {
  accountStore: AccountStore;
  recordsStore: RecordsStore;
  catalogStore: StoreApi<CatalogState>;
  achievementsStore: StoreApi<AchievementsState>;
  deviceServices: Pick<DeviceServices, 'createUuid'>;
}) {
  let abortController = new AbortController();

  const store = createStore<ImportState>()((set, get) => ({
    step: { name: 'idle' },
    fileName: '',
    lastImport: readReceipt(),

    async readDocument(picked, naming) {
      set({ fileName: picked.name });
      await runStep('reading', async () =>
        readFile(await picked.readContent(MAX_IMPORT_SIZE_BYTES), naming),
      );
    },

    setColumnField(index, field) {
      const { step } = get();
      if (step.name === 'columns') {
        set({ step: { ...step, table: mapColumn(step.table, index, field) } });
      }
    },

    setAnswers(answers) {
      const { step } = get();
      if (step.name === 'columns') {
        set({ step: { ...step, answers } });
      }
    },

    async previewTable(naming) {
      const { step } = get();
      if (step.name === 'columns') {
        await runStep('reading', () => readTable(step, naming));
      }
    },

    async savePlan(plan) {
      const resumeUnlocking = achievementsStore.getState().pauseUnlocking();
      await runStep('saving', () => saveDives(plan)).finally(resumeUnlocking);
    },

    returnToPreviousStep() {
      const { step, cancelImport } = get();
      if (step.name === 'preview' && step.previousStep) {
        set({ step: step.previousStep });
      } else {
        cancelImport();
      }
    },

    cancelImport() {
      if (get().step.name !== 'saving') {
        resetStep();
      }
    },

    undoLastImport(logIds) {
      const { lastImport } = get();
      if (lastImport) {
        recordsStore.getState().deleteRecords('diveLog', logIds);
        const { records, deleteRecords } = recordsStore.getState();
        deleteRecords('mySpot', listUnusedSpotIds(lastImport, records));
        writeReceipt(null);
      }
    },
  }));

  function readReceipt(): ImportReceipt | null {
    return accountStore.getState().ownerStorage?.readValue(RECEIPT_KEY) ?? null;
  }

  function writeReceipt(lastImport: ImportReceipt | null): void {
    accountStore.getState().ownerStorage?.writeValue(RECEIPT_KEY, lastImport);
    store.setState({ lastImport });
  }

  function resetStep(fileError?: ImportFileError): void {
    abortController.abort();
    store.setState({ step: { name: 'idle', fileError } });
  }

  /** Shows the task's progress, then the step that it returns. */
  async function runStep(
    name: 'reading' | 'saving',
    createTask: () => Task<ImportStep> | Promise<Task<ImportStep>>,
  ): Promise<void> {
    abortController.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    const setProgress = (progress: number) =>
      store.setState({ step: { name, progress } });
    setProgress(0);
    try {
      const step = await runTask(await createTask(), signal, setProgress);
      store.setState({ step });
    } catch (error) {
      if (error instanceof ImportFileError) {
        resetStep(error);
      } else if (!signal.aborted) {
        resetStep();
        throw error;
      }
    }
  }

  function createPlan(logbook: ParsedLogbook, naming: SpotNaming) {
    const { records } = recordsStore.getState();
    const task = planImport(logbook, {
      ...naming,
      savedLogs: [...records.diveLog.values()],
      mySpots: [...records.mySpot.values()],
      catalogSpots: catalogStore.getState().spots,
      countryNames: COUNTRY_NAMES,
      now: new Date(),
      findCountryCode,
      createUuid,
    });
    return scaleProgress(task, PARSE_PROGRESS, 1);
  }

  function* readFile(
    content: FileContent,
    naming: SpotNaming,
  ): Task<ImportStep> {
    const file = yield* scaleProgress(
      readLogbookFile(content),
      0,
      PARSE_PROGRESS,
    );
    return file.format === 'csv'
      ? { name: 'columns', table: file.table, answers: {} }
      : { name: 'preview', plan: yield* createPlan(file.logbook, naming) };
  }

  function* readTable(step: ColumnsStep, naming: SpotNaming): Task<ImportStep> {
    const parseTask = parseCsvTable(step.table, step.answers);
    const logbook = yield* scaleProgress(parseTask, 0, PARSE_PROGRESS);
    const plan = yield* createPlan(logbook, naming);
    return { name: 'preview', plan, previousStep: step };
  }

  function* saveDives({ newDives, newSpots }: ImportPlan): Task<ImportStep> {
    const { saveRecords } = recordsStore.getState();
    const logs = newDives.map(dive => dive.log);
    // The receipt comes first, so that an interrupted import can be undone too.
    writeReceipt({
      fileName: store.getState().fileName,
      importedAt: new Date().toISOString(),
      logs: logs.map(log => pick(log, ['id', 'updatedAt'])),
      spots: newSpots,
    });
    for (const batch of chunk(newSpots, MAX_BATCH_SIZE)) {
      saveRecords('mySpot', batch);
      yield 0;
    }
    const batches = chunk(logs, MAX_BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      saveRecords('diveLog', batch);
      yield (index + 1) / batches.length;
    }
    return { name: 'idle' };
  }

  accountStore.subscribe((state, previous) => {
    if (state.ownerStorage !== previous.ownerStorage) {
      resetStep();
      store.setState({ lastImport: readReceipt() });
    }
  });
  return store;
}
