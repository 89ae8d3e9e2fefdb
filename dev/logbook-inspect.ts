import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import {
  checkFileSize,
  createFileContent,
  ImportFileError,
  isAnswered,
  listCsvQuestions,
  listIgnoredHeaders,
  listMissingFields,
  parseCsvTable,
  readLogbookFile,
  runTaskSync,
  type CsvAnswers,
  type CsvTable,
  type ImportedDive,
} from '@sumbi/models/import';
import { runCommand } from '../server/src/run-command';

const USAGE =
  'Usage: npm run logbook:inspect -- <file> [--answer <topic>=<value>]...';

interface Inspection {
  dives: ImportedDive[];
  errors: object[];
}

/** Reports what the app would ask the user as errors. */
function inspectTable(table: CsvTable, answers: CsvAnswers): Inspection {
  const unknownHeaders = JSON.stringify(listIgnoredHeaders(table));
  const errors = [
    ...listMissingFields(table).map(field => ({
      code: 'missingColumn',
      message: `No column was recognized as ${field}. Unknown headers: ${unknownHeaders}.`,
    })),
    ...listCsvQuestions(table)
      .filter(question => !isAnswered(question, answers))
      .map(({ topic, options, example }) => ({
        code: 'ambiguous',
        message: `"${example}" is ambiguous. Pass --answer ${topic}=<${options.join(
          '|',
        )}>.`,
      })),
  ];
  return errors.length > 0
    ? { dives: [], errors }
    : runTaskSync(parseCsvTable(table, answers));
}

async function inspectFile(
  filePath: string,
  answers: CsvAnswers,
): Promise<Inspection> {
  try {
    checkFileSize((await stat(filePath)).size);
    const content = createFileContent(await readFile(filePath));
    const file = runTaskSync(readLogbookFile(content));
    return file.format === 'csv'
      ? inspectTable(file.table, answers)
      : file.logbook;
  } catch (error) {
    if (!(error instanceof ImportFileError)) {
      throw error;
    }
    const { code, message, row } = error;
    return { dives: [], errors: [{ row, code, message }] };
  }
}

function formatDive({ fields, site }: ImportedDive) {
  return {
    spotName: site.name ?? null,
    lat: site.position?.lat ?? null,
    lon: site.position?.lon ?? null,
    ...fields,
  };
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { answer: { type: 'string', multiple: true, default: [] } },
    allowPositionals: true,
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const answers = Object.fromEntries(
    values.answer.map(answer => answer.split('=')),
  );
  const { dives, errors } = await inspectFile(filePath, answers);
  console.log(
    JSON.stringify({ dives: dives.map(formatDive), errors }, null, 2),
  );
  process.exitCode = dives.length > 0 ? 0 : 1;
});
