import { extractHeaderCurrency } from "./currency-text";
import { foldText } from "../../ledger/text";

/** The headers of each field, in the form of `normalizeHeader`. An earlier synonym wins a conflict. */
const HEADER_SYNONYMS = {
  name: "name, subscription name, service name, item name, bill name, service, subscription, subscriptions, item, bill, bills, title, payee, vendor, provider, merchant, company, product, app, expense, what, description, bezeichnung, nom, nombre",
  amount:
    "amount, price, cost, costs, amount due, billing amount, payment amount, renewal price, subscription cost, subscription price, fee, charge, payment, value, how much, monthly cost, monthly price, monthly amount, monthly fee, cost per month, price per month, amount per month, annual cost, annual price, yearly cost, yearly price, cost per year, price per year, betrag, preis, kosten, montant, prix, importe, precio",
  currency: "currency, currency code, ccy, cur, curr, wahrung, devise, moneda",
  cycle:
    "payment cycle, billing cycle, cycle, cycle unit, interval unit, schedule, frequency, billing frequency, payment frequency, billing period, renewal period, billing interval, recurrence, repeats, repeat, how often, period, unit, interval, billing, billed, every, term, intervall, turnus, frequence, frecuencia",
  dueDate:
    "next projected date, next due date, next due, next payment, next payment date, next payment due, next renewal, next renewal date, next billing date, next billing, next bill date, next bill, next charge, next charge date, next date, renewal date, due date, due on, due, renews on, renews, billing date, payment date, due day, billing day, payment day, day of month, day of the month, date, day, renewal, fallig, fallig am, datum, echeance, fecha",
  startDate:
    "first due date, start date, first payment, first payment date, first bill date, first billing date, start, started, since",
  cycleCount:
    "cycle count, schedule interval, interval count, billing interval, interval, every, frequency",
  status: "status, state, active",
  kind: "kind, type",
  category: "category, group, kategorie, categorie, categoria",
  paymentMethod: "payment method, paid with, paid from, pay method, method, card",
  notes: "notes, note, comments, comment, memo, remarks, details, description, notizen, notas",
  trialEndDate: "trial end date, trial end, trial ends, trial until",
  endDate: "end date, contract end, ends",
  noticePeriod: "notice period, cancellation notice days, notice days",
  pausedFrom: "paused from",
  cancelledFrom: "cancelled from",
  icon: "icon",
  color: "color, colour",
  section: "section",
};

export type ImportField = keyof typeof HEADER_SYNONYMS;

/** The column index of each field that the file has. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export const IMPORT_FIELDS = Object.keys(HEADER_SYNONYMS) as ImportField[];

const MAX_HEADER_LENGTH = 60;

/** Removes letter case, punctuation, spaces and a bracketed remark, as in `Due (dd/mm)`. */
function normalizeHeader(header: string): string {
  return foldText(header).replace(/[([].*[)\]]|[^a-z]/g, "");
}

const SYNONYMS_BY_FIELD = IMPORT_FIELDS.map((field) => ({
  field,
  synonyms: HEADER_SYNONYMS[field].split(",").map(normalizeHeader),
}));

/** Maps each field to the column with its best synonym. A column serves at most one field. */
export function matchColumns(headerCells: string[]): ColumnMapping {
  const headers = headerCells.map((cell) =>
    normalizeHeader(extractHeaderCurrency(cell.slice(0, MAX_HEADER_LENGTH)).label),
  );
  const mapping: ColumnMapping = {};
  for (const { field, synonyms } of SYNONYMS_BY_FIELD) {
    const synonym = synonyms.find((candidate) => headers.includes(candidate));
    if (synonym === undefined) continue;
    const columnIndex = headers.indexOf(synonym);
    mapping[field] = columnIndex;
    headers[columnIndex] = "";
  }
  return mapping;
}

export function listMissingFields(mapping: ColumnMapping): ImportField[] {
  const requiredFields: ImportField[] = ["name", "amount"];
  if (mapping.startDate === undefined) requiredFields.push("dueDate");
  return requiredFields.filter((field) => mapping[field] === undefined);
}

export function findColumnField(mapping: ColumnMapping, columnIndex: number): ImportField | null {
  return IMPORT_FIELDS.find((field) => mapping[field] === columnIndex) ?? null;
}
