import {
  customType,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

import type { Diagnostics } from "../../libs/feedback/contract";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const feedback = pgTable("feedback", {
  id: uuid("id").primaryKey().defaultRandom(),
  receivedAt: timestamp("received_at", { withTimezone: true }).notNull().defaultNow(),
  message: text("message").notNull(),
  email: text("email"),
  diagnostics: jsonb("diagnostics").$type<Diagnostics>().notNull(),
});

export const screenshots = pgTable(
  "screenshots",
  {
    feedbackId: uuid("feedback_id")
      .notNull()
      .references(() => feedback.id, { onDelete: "cascade" }),
    position: integer("position").notNull(),
    extension: text("extension").notNull(),
    content: bytea("content").notNull(),
  },
  (table) => [primaryKey({ columns: [table.feedbackId, table.position] })],
);
