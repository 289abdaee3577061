import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";

/** Serves a web build on a free local port until the process has nothing else to do. */
export async function serveDist(folder = "dist") {
  const server = createServer(sirv(folder, { maxAge: 3600 }))
    .listen(0, "localhost")
    .unref();
  await once(server, "listening");
  return `http://localhost:${server.address().port}`;
}
