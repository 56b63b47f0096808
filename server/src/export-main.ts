// Writes each message and its screenshots to a subdirectory of the given directory.
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { eq } from "drizzle-orm";

import { readConfig } from "./config";
import { connectDatabase } from "./database";
import { runCommand } from "./run-command";
import { feedback, screenshots } from "./schema";

runCommand(async () => {
  const [directoryArgument] = process.argv.slice(2);
  if (!directoryArgument) throw new Error("Usage: npm run feedback:export -- DIRECTORY");
  const outputDirectory = path.resolve(process.env.INIT_CWD ?? "", directoryArgument);
  const database = await connectDatabase(readConfig().DATABASE_URL);

  const rows = await database.select().from(feedback);
  for (const row of rows) {
    const rowDirectory = path.join(
      outputDirectory,
      `${row.receivedAt.toISOString().slice(0, 10)}-${row.id}`,
    );
    await mkdir(rowDirectory, { recursive: true, mode: 0o700 });
    await writeFile(path.join(rowDirectory, "feedback.json"), `${JSON.stringify(row, null, 2)}\n`);
    const images = await database
      .select()
      .from(screenshots)
      .where(eq(screenshots.feedbackId, row.id));
    for (const { position, extension, content } of images) {
      await writeFile(path.join(rowDirectory, `screenshot-${position}.${extension}`), content);
    }
  }
  await database.$client.end();
  console.log(`Messages exported to ${outputDirectory}: ${rows.length}`);
});
