import type { Problem } from "@ggr/domain/api/endpoint";
import type { InputOf, ResponseOf, RouteKey } from "@ggr/domain/api/index";
import { requestLine } from "@ggr/domain/api/requestLine";
import { PREVIEW_HEADER } from "@ggr/domain/preview";
import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from "axios";
import i18next from "i18next";
import { SERVER_ADDRESS } from "../../platform/serverAddress";
import { previewing$ } from "../preview/previewing";
import { expireSession, session$, signInWanted } from "../session/session";
import { serverAnswers$ } from "./connection";

declare module "axios" {
  interface AxiosRequestConfig {
    /** The token is sent only while this account is signed in. Null asks as a guest. */
    asUser?: string | null;
  }
}

const TIMEOUT_MS = 10_000;
/** Too large and too many, which a proxy may say on the server's behalf. */
const PROXY_LIMITS = [413, 429];

/** A call that failed. Its message is fit to show to the player. */
export class ApiError extends Error {
  constructor(
    /** The server's code, or `offline`. */
    readonly code: string,
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

export function isOffline(error: unknown): boolean {
  return error instanceof ApiError && error.code === "offline";
}

/** The server is there, and failed at this one thing. */
export function isServerFault(error: unknown): boolean {
  return error instanceof ApiError && (error.status ?? 0) >= 500;
}

/** The server no longer has it, so a copy that is still cached must not be shown. */
export function isGone(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

/** For files and uploads. Everything else goes through `api`. */
export const http = axios.create({
  baseURL: SERVER_ADDRESS,
  timeout: TIMEOUT_MS,
  allowAbsoluteUrls: false,
});

http.interceptors.request.use((config) => {
  const session = session$.peek();
  const { asUser = session?.userId } = config;
  if (session && asUser === session.userId)
    config.headers.Authorization = `Bearer ${session.token}`;
  return config;
});

http.interceptors.response.use(
  (response) => {
    if (!isAnswer(response)) throw unreachable();
    noteAnswer(response);
    return response;
  },
  (error: AxiosError) => {
    if (axios.isCancel(error)) throw error;
    const { response } = error as AxiosError;
    throw response && isRefusal(response) ? explain(response) : unreachable();
  },
);

function isOfType({ headers }: AxiosResponse, type: string): boolean {
  return String(headers["content-type"]).includes(type);
}

/** A Wi-Fi login page answers 200 to anything, with a page of its own. */
function isAnswer(response: AxiosResponse): boolean {
  const { config, status, data } = response;
  if (config.responseType) return !isOfType(response, "text/html");
  return status === 204 ? config.method !== "get" : data !== null && typeof data === "object";
}

/** Our server always gives its reason. A proxy, or a server that is stopping, does not. */
function isRefusal(response: AxiosResponse): boolean {
  const { config, status, data } = response;
  if (PROXY_LIMITS.includes(status)) return true;
  if (config.responseType) return status <= 500 && isOfType(response, "json");
  const { code, message } = Object(data) as Partial<Problem>;
  return typeof code === "string" && typeof message === "string";
}

function noteAnswer({ headers }: AxiosResponse): void {
  serverAnswers$.set(true);
  if (headers[PREVIEW_HEADER]) previewing$.set(true);
}

function unreachable(): ApiError {
  serverAnswers$.set(false);
  return new ApiError("offline", i18next.t("offlineAction"));
}

function explain(response: AxiosResponse): ApiError {
  const { data, status, config } = response;
  noteAnswer(response);
  const token = session$.peek()?.token;
  // A late refusal of an earlier token must not end the session that replaced it.
  if (status === 401 && config.headers.Authorization === (token && `Bearer ${token}`)) {
    void expireSession();
    signInWanted.fire();
  }
  const { code = "refused", message = i18next.t("failedTitle") } = Object(data) as Partial<Problem>;
  return new ApiError(code, message, status);
}

/** The input may be left out when the route needs none. */
export type InputArgument<Key extends RouteKey, Rest extends unknown[]> =
  object extends InputOf<Key> ? [input?: InputOf<Key>, ...Rest] : [input: InputOf<Key>, ...Rest];

/** Calls a route by its key, as in `api("GET /api/pages/:id", { params: { id } })`. */
export async function api<Key extends RouteKey>(
  key: Key,
  ...[input, config]: InputArgument<Key, [config?: AxiosRequestConfig]>
): Promise<ResponseOf<Key>> {
  const { method, url, body } = requestLine(key, input);
  return (await http.request<ResponseOf<Key>>({ method, url, data: body, ...config })).data;
}

/** The API gives addresses relative to its server. */
export function absoluteUrl(url: string): string {
  return url.startsWith("/") ? SERVER_ADDRESS + url : url;
}
