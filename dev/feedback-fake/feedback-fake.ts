import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

export interface FeedbackFake {
  url: string;
  close: () => void;
}

/** Serves `POST /feedback` on loopback and stores nothing. `?reply=500` fails, and `?reply=hang` never replies. */
export async function startFeedbackFake(port: number): Promise<FeedbackFake> {
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? "/", "http://localhost");
    const reply = searchParams.get("reply");
    response
      .setHeader("Access-Control-Allow-Origin", "*")
      .setHeader("Content-Type", "application/json");

    request.resume().on("end", () => {
      if (request.method !== "POST" || pathname !== "/feedback") response.writeHead(404).end();
      else if (reply === "500") response.writeHead(500).end();
      else if (reply !== "hang") response.end(JSON.stringify({ id: randomUUID() }));
    });
  });
  await once(server.listen(port, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/feedback`,
    close: () => server.close().closeAllConnections(),
  };
}
