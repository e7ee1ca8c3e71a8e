/**
 * The app's code as the server runs it, in a thread of its own. It learns everything from the API,
 * as a guest, so nothing private or locked can reach a page. See `scripts/website/buildDrawer.ts`.
 */
import "./unmeasured/runtime";
import { parentPort } from "node:worker_threads";
import type { DrawnAddress, FromDrawer, ToDrawer } from "@ggr/domain/site/drawing";
import { AxiosError } from "axios";
import "../i18n/i18n";
import "../i18n/allWords";
import { http } from "../data/api/client";
import { describe } from "./describe";
import { drawScreen } from "./drawScreen";
import { routeAt } from "./routeAt";

const send = (message: FromDrawer): void => parentPort?.postMessage(message);
const waiting = new Map<number, (answer: { status: number; json: string }) => void>();
let asked = 0;

http.defaults.adapter = async (config) => {
  const { status, json } = await new Promise<{ status: number; json: string }>((resolve) => {
    waiting.set(++asked, resolve);
    send({ type: "ask", id: asked, url: http.getUri(config) });
  });
  const response = { status, statusText: "", data: json, headers: {}, config };
  if (status >= 400) throw new AxiosError("Refused", undefined, config, undefined, response);
  return response;
};

async function draw(address: string): Promise<DrawnAddress> {
  const route = routeAt(address);
  const description = await describe(route, address);
  const drawing = description.standing === "missing" ? null : await drawScreen(route);
  return { ...description, drawing };
}

parentPort?.on("message", (message: ToDrawer) => {
  const { id } = message;
  if (message.type === "draw") {
    draw(message.address).then(
      (drawn) => send({ type: "drawn", id, drawn }),
      (error: Error) => send({ type: "failed", id, reason: error.stack ?? error.message }),
    );
  } else {
    waiting.get(id)?.(message);
    waiting.delete(id);
  }
});
