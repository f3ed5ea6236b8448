import { CsvError, parse } from 'csv-parse/sync';
import { cleanText } from '../text/cleanText.js';
import { ImportError } from './importError.js';

const COLUMNS = ['state', 'name', 'number', 'municipality'] as const;
const REQUIRED_COLUMNS = ['state', 'name'];
/** The decoder substitutes it for bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\ufffd';

type Column = (typeof COLUMNS)[number];

export type CsvRow = Record<Column, string | null> & { lineNumber: number };

interface CsvRecord {
  fields: (string | null)[];
  lineNumber: number;
}

/** The records of `text` that have at least one value. */
function parseRecords(text: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  const createQuoteError = (): ImportError =>
    new ImportError((records.at(-1)?.lineNumber ?? 0) + 1, 'a quote is misplaced or unclosed');
  try {
    parse(text, {
      // The header's delimiter applies, so a value may contain the other character.
      delimiter: /[a-z]["\s]*([,;])/i.exec(text)?.[1],
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      trim: true,
      on_record: (fields, { lines }) => {
        // Two stray quotes would merge the rows between them into one value.
        if (fields.some((field) => /[\r\n]/.test(field))) throw createQuoteError();
        records.push({ fields: fields.map(cleanText), lineNumber: lines });
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? createQuoteError() : error;
  }
  return records.filter(({ fields }) => /[^,;\s]/.test(fields.join('')));
}

function parseHeader({ fields, lineNumber }: CsvRecord): (string | undefined)[] {
  const header = fields.map((field) => field?.toLowerCase());
  const namedColumnCount = header.filter((name) => name !== undefined).length;
  const knownColumnCount = COLUMNS.filter((column) => header.includes(column)).length;
  const hasRequiredColumns = REQUIRED_COLUMNS.every((column) => header.includes(column));
  if (hasRequiredColumns && knownColumnCount === namedColumnCount) return header;
  throw new ImportError(
    lineNumber,
    `expected a header with the columns ${COLUMNS.join(', ')}, separated by commas or semicolons`,
  );
}

/** Reads a department list. Throws `ImportError` at the first malformed line. */
export function readCsvRows(text: string): CsvRow[] {
  const invalidLineIndex = text
    .split('\n')
    .findIndex((line) => line.includes(REPLACEMENT_CHARACTER));
  if (invalidLineIndex >= 0) throw new ImportError(invalidLineIndex + 1, 'the text is not UTF-8');

  const [headerRecord = { fields: [], lineNumber: 1 }, ...records] = parseRecords(text);
  const header = parseHeader(headerRecord);
  const columnCount = header.findLastIndex((name) => name !== undefined) + 1;

  return records.map(({ fields, lineNumber }) => {
    if (fields.length < columnCount || fields.some((field, index) => field && !header[index])) {
      throw new ImportError(lineNumber, 'the fields do not match the columns of the header');
    }
    const getField = (column: Column): string | null => fields[header.indexOf(column)] ?? null;
    return {
      lineNumber,
      state: getField('state'),
      name: getField('name'),
      number: getField('number'),
      municipality: getField('municipality'),
    };
  });
}
