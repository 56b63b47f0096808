import { buildApp } from "./app";
import { readConfig } from "./config";
import { connectDatabase } from "./database";
import { runCommand } from "./run-command";

runCommand(async () => {
  const config = readConfig();
  const database = await connectDatabase(config.DATABASE_URL);
  const app = await buildApp(database, { logger: true, trustProxy: config.TRUST_PROXY });
  app.addHook("onClose", () => database.$client.end());
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void app.close());
  await app.listen({ host: config.HOST, port: config.PORT });
});
