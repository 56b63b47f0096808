import Papa from "papaparse";

import type { InputFile } from "../../services/files";
import { FileRejection, readUtf8Text } from "../file-rejection";
import { matchColumns } from "./columns";

const MAX_IMPORT_MEGABYTES = 10;
const MAX_ITEM_COUNT = 5000;
/** Leaves room for titles, headings and total rows. */
const MAX_ROW_COUNT = MAX_ITEM_COUNT + 1000;
const MAX_COLUMN_COUNT = 200;
const HEADER_SEARCH_ROW_COUNT = 50;
const DELIMITER_SAMPLE_LENGTH = 100_000;
const MIN_RECOGNIZED_HEADER_COUNT = 2;

/** The comma comes last because it also occurs in unquoted amounts and notes. */
const DELIMITERS = ["\t", ";", ","];

export interface CsvRow {
  /** The row's number as a spreadsheet shows it, from 1. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  /** Null if the file has no header row. */
  headerCells: string[] | null;
  rows: CsvRow[];
  columnCount: number;
}

/** Papa reads a quoted cell that follows a space as unquoted text, which splits it at each delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|${delimiter}) *("[^"]*(?:""[^"]*)*")`, "gm"), "$1$2");
}

/** Returns the first `maxRowCount` rows that hold data, up to the first row with malformed quotes. */
function parseRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): { rows: CsvRow[]; malformedRowNumber: number | null } {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  let hasSections = false;
  let malformedRowNumber: number | null = null;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    // Trimming the cells removes the CR of a CRLF, so a file may mix both line endings.
    newline: text.includes("\n") ? "\n" : "\r",
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      if (errors.length > 0) malformedRowNumber = rowNumber;
      // Duedot's own export has confirmation rows, which are not items.
      const firstCell = data[0].trim().toLowerCase();
      hasSections ||= firstCell === "section";
      const isConfirmation = hasSections && firstCell === "confirmation";
      if (!isConfirmation && /\S/.test(data.join(""))) {
        rows.push({ rowNumber, cells: data.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim()) });
      }
      if (errors.length > 0 || rows.length === maxRowCount) parser.abort();
    },
  });
  return { rows, malformedRowNumber };
}

function countRecognizedHeaders({ cells }: CsvRow): number {
  // A data row can hold header words too ("Bill", "Card"), but it also holds a number.
  const hasNumericCell = cells.some((cell) => /^\D{0,4}\d+[.,/-]\d/.test(cell));
  return hasNumericCell ? 0 : Object.keys(matchColumns(cells)).length;
}

/** An item needs a name, an amount and a date. */
function hasItemWidth({ cells }: CsvRow): boolean {
  return cells.filter(Boolean).length >= 3;
}

/** Prefers the delimiter that reveals the most known headers, then the most rows of three cells. */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const { rows } = parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT);
    const headerCounts = rows
      .map(countRecognizedHeaders)
      .filter((count) => count >= MIN_RECOGNIZED_HEADER_COUNT);
    return {
      delimiter,
      headerCount: Math.max(0, ...headerCounts),
      wideRowCount: rows.filter(hasItemWidth).length,
    };
  });
  candidates.sort(
    (first, second) =>
      second.headerCount - first.headerCount || second.wideRowCount - first.wideRowCount,
  );
  return candidates[0].delimiter;
}

/** Drops the title rows, and separates the header from the data. */
function splitHeader(rows: CsvRow[]): Pick<CsvTable, "headerCells" | "rows"> {
  const headerCounts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(countRecognizedHeaders);
  const bestHeaderCount = Math.max(...headerCounts);
  const isRecognized = bestHeaderCount >= MIN_RECOGNIZED_HEADER_COUNT;
  const firstIndex = isRecognized
    ? headerCounts.indexOf(bestHeaderCount)
    : Math.max(0, rows.findIndex(hasItemWidth));
  const [firstRow, ...laterRows] = rows.slice(firstIndex);
  const isHeader = isRecognized || !firstRow.cells.some((cell) => /\d/.test(cell));
  return isHeader
    ? { headerCells: firstRow.cells, rows: laterRows }
    : { headerCells: null, rows: [firstRow, ...laterRows] };
}

/** Reads the header and the data rows of a CSV file. Rejects with a `FileRejection`. */
export async function readCsvTable(file: InputFile): Promise<CsvTable> {
  const text = await readUtf8Text(file, MAX_IMPORT_MEGABYTES);
  if (text === null || text.includes("\0")) {
    throw new FileRejection(
      "This file is not a UTF-8 CSV",
      "It is a workbook, or text in another encoding. In your spreadsheet app, choose Save As or Export, pick “CSV UTF-8”, and import that file.",
    );
  }

  const { rows, malformedRowNumber } = parseRows(
    text,
    detectDelimiter(text.slice(0, DELIMITER_SAMPLE_LENGTH)),
    MAX_ROW_COUNT,
  );
  if (malformedRowNumber !== null) {
    throw new FileRejection(
      "A quotation mark is misplaced",
      `Row ${malformedRowNumber} has a cell that starts with a quotation mark and does not end with one. Correct that row and try again.`,
    );
  }

  const table = rows.length > 0 ? splitHeader(rows) : null;
  if (table === null || table.rows.length === 0) {
    throw new FileRejection(
      "This file has no rows",
      "Choose a CSV file with one subscription or bill on each row.",
    );
  }
  if (rows.length === MAX_ROW_COUNT || table.rows.filter(hasItemWidth).length > MAX_ITEM_COUNT) {
    throw new FileRejection(
      "This file has too many rows",
      "Duedot imports up to 5,000 items at a time. Split the file and import each part.",
    );
  }
  return {
    ...table,
    columnCount:
      table.headerCells?.length ?? Math.max(...table.rows.map(({ cells }) => cells.length)),
  };
}
