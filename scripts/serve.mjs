import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";

/** Serves dist/ on a free local port until the process has nothing else to do. */
export async function serveDist() {
  const server = createServer(sirv("dist", { maxAge: 3600 }))
    .listen(0, "localhost")
    .unref();
  await once(server, "listening");
  return `http://localhost:${server.address().port}`;
}
