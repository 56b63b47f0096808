import { z } from "zod";

const environmentSchema = z.object({
  DATABASE_URL: z.string("is required, as postgres://user:password@host:5432/database").min(1),
  HOST: z.string().min(1).default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.string().optional(),
});

export function readConfig(): z.output<typeof environmentSchema> {
  const { data, error } = environmentSchema.safeParse(process.env);
  if (data) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`).join("\n"),
  );
}
