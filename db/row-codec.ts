// drizzle inspects the class of every cell that it reads or binds, which takes ten times as long as
// the query itself on an engine without a JIT. These functions convert only the cells that need it.
import { getTableColumns, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Database } from "./database";

type Row = Record<string, unknown>;

interface SelectClauses {
  where?: SQL;
  orderBy?: (SQL | SQLiteColumn)[];
}

function listEncodedColumns(table: SQLiteTable): SQLiteColumn[] {
  return Object.values(getTableColumns(table)).filter(
    ({ dataType }) => dataType === "json" || dataType === "boolean",
  );
}

/** Prepares a query for whole rows of `table`. */
export function prepareRowQuery<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  { where, orderBy = [] }: SelectClauses = {},
): { all: (parameters?: Row) => Table["$inferSelect"][] } {
  const statement = database
    .select()
    .from<SQLiteTable>(table)
    .where(where)
    .orderBy(...orderBy)
    .prepare();
  const columnNames = Object.keys(getTableColumns(table));
  const encodedColumns = listEncodedColumns(table);

  const decodeRow = (values: unknown[]): Row => {
    const row: Row = {};
    for (let index = 0; index < values.length; index += 1) row[columnNames[index]] = values[index];
    for (const column of encodedColumns) {
      row[column.name] = column.mapFromDriverValue(row[column.name]);
    }
    return row;
  };
  return { all: (parameters) => statement.values(parameters).map(decodeRow) };
}

/** Returns the function that converts a row of `table` to the values that the driver binds. */
export function createRowEncoder(table: SQLiteTable): (row: Row) => Row {
  const encodedColumns = listEncodedColumns(table);
  return (row) => {
    const values = { ...row };
    for (const column of encodedColumns) {
      values[column.name] = column.mapToDriverValue(row[column.name]);
    }
    return values;
  };
}
