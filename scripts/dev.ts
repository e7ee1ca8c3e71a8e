// Serves the app from its source with fast refresh, beside a demo server that restarts on a change.
import { once } from "node:events";
import { watch } from "node:fs";
import { createServer, type IncomingMessage } from "node:http";
import type { Socket } from "node:net";
import { join } from "node:path";
import { createProxyServer } from "httpxy";
import buildBridge from "../frontend/bundling/buildBridge";
import traceIcons from "../frontend/bundling/traceIcons";
import { ROOT, run } from "./run";

const port = Number(process.env.PORT ?? 8000);
const [apiPort, metroPort] = [port + 1, port + 2];

// One origin, as the built website has. Metro cannot be the front door: it refuses the requests
// of the reader's sandboxed frame.
const proxy = createProxyServer({});
const route = ({ url = "" }: IncomingMessage): { target: string } => ({
  target: `http://127.0.0.1:${/^\/(api|media)\//.test(url) ? apiPort : metroPort}`,
});
// While the server restarts, the app shows Offline and tries again by itself.
const door = createServer((request, reply) =>
  proxy.web(request, reply, route(request)).catch(() => reply.destroy()),
).on("upgrade", (request, socket, head) =>
  proxy.ws(request, socket as Socket, route(request), head).catch(() => socket.destroy()),
);
await once(door.listen(port, "127.0.0.1"), "listening");

// Metro sees the reader's script only as the file that is made of it.
for (const folder of ["frontend/src/bridge", "domain/src"]) {
  watch(join(ROOT, folder), { recursive: true }, () => {
    try {
      buildBridge();
    } catch {
      // esbuild has printed the error, and the next save tries again.
    }
  });
}

watch(join(ROOT, "frontend/src"), { recursive: true }, (_event, name) => {
  try {
    if (/\.tsx?$/.test(name ?? "")) traceIcons();
  } catch {
    // A file was being replaced, which is another event.
  }
});

const stop = new AbortController();
for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => stop.abort());

const server = ["backend/src/cli/main.ts", "serve", "--demo", ...process.argv.slice(2)];
console.log(`Open http://127.0.0.1:${port}. It leads to the two servers below.`);
await Promise.race([
  run("tsx", ["watch", "--clear-screen=false", ...server], {
    env: { HOST: "127.0.0.1", PORT: String(apiPort), DRAW_PAGES: "0" },
    signal: stop.signal,
    keys: false,
  }),
  run("expo", ["start", "--localhost", "--port", String(metroPort)], {
    cwd: "frontend",
    signal: stop.signal,
  }),
]).catch((error: Error) => {
  if (stop.signal.aborted) return;
  console.error(error.message);
  process.exitCode = 1;
});
stop.abort();
process.exit();
