import { CsvError, parse } from 'csv-parse/sync';

const DELIMITERS = [',', ';', '\t', '|'];

/** A fault in the input file. */
export class InputError extends Error {}

export interface CsvRow<Column extends string> {
  lineNumber: number;
  values: Record<Column, string>;
}

function findHeader(
  lines: string[],
  columns: readonly string[],
): { lineNumber: number; delimiter: string; names: string[] } {
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const names = line.split(delimiter).map((name) => name.replace(/[\s"_]/g, '').toLowerCase());
      if (columns.every((column) => names.includes(column.toLowerCase()))) {
        return { lineNumber: lineIndex + 1, delimiter, names };
      }
    }
  }
  throw new InputError(`no header row with the columns ${columns.join(', ')}`);
}

/** Returns `columns` of each row below the header. Header names ignore case, spaces and order. */
export function readCsv<Column extends string>(
  text: string,
  columns: readonly Column[],
): CsvRow<Column>[] {
  const lines = text.split(/\r\n|\r|\n/);
  const header = findHeader(lines, columns);
  try {
    // Blank lines stand in for those up to the header, so that line numbers match the file.
    return parse<CsvRow<string>, Record<string, string>>(
      lines.fill('', 0, header.lineNumber).join('\n'),
      {
        columns: header.names.map(
          (name) => columns.find((column) => column.toLowerCase() === name) ?? false,
        ),
        delimiter: header.delimiter,
        trim: true,
        skip_empty_lines: true,
        skip_records_with_empty_values: true,
        on_record: (values, context) => ({ lineNumber: context.lines, values }),
      },
    );
  } catch (error) {
    throw error instanceof CsvError ? new InputError(error.message) : error;
  }
}

export function createValueError<Column extends string>(
  row: CsvRow<Column>,
  column: Column,
  requirement: string,
): InputError {
  return new InputError(
    `line ${row.lineNumber}: ${column} must be ${requirement}, received "${row.values[column]}"`,
  );
}
