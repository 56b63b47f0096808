import { parseArgs } from "node:util";

import { z } from "zod";

import { EXPORT_FORMATS } from "@/db/exports";
import { isCurrencyCode } from "@/libs/ledger/currencies";
import { isLocalDate } from "@/libs/ledger/local-date";

const dateSchema = z
  .string()
  .refine(isLocalDate, "expected a date from 1970 to 2100 as YYYY-MM-DD");

const optionsSchema = z.object({
  now: z
    .string()
    .regex(/^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d)?$/, "expected local time as YYYY-MM-DDTHH:mm")
    .transform((text) => ({ date: text.slice(0, 10), time: text.slice(11, 16) }))
    .pipe(z.object({ date: dateSchema, time: z.string() }))
    .optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  currency: z.string().toUpperCase().refine(isCurrencyCode, "expected an ISO 4217 code").optional(),
  export: z.enum(EXPORT_FORMATS).optional(),
});

export function parseOptions(): z.output<typeof optionsSchema> & { paths: string[] } {
  const options = Object.fromEntries(
    Object.keys(optionsSchema.shape).map((name) => [name, { type: "string" as const }]),
  );
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const { data, error } = optionsSchema.safeParse({ ...values });
  if (data) return { ...data, paths: positionals };
  const optionName = String(error.issues[0].path[0]);
  throw new Error(`--${optionName} ${values[optionName]}: ${error.issues[0].message}`);
}
