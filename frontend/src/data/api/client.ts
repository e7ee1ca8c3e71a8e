import type { InputOf, ResponseOf, RouteKey } from "@ggr/domain/api/index";
import { requestLine } from "@ggr/domain/api/requestLine";
import axios, { type AxiosError, type AxiosRequestConfig } from "axios";
import i18next from "i18next";
import { SERVER_ADDRESS } from "../../platform/serverAddress";
import { session$, setSession, signInWanted } from "../session/session";
import { serverAnswers$ } from "./connection";

const TIMEOUT_MS = 10_000;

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
  const token = session$.peek()?.token;
  if (token) config.headers.Authorization = `Bearer ${token}`;
  return config;
});

http.interceptors.response.use(
  (response) => {
    serverAnswers$.set(true);
    return response;
  },
  (error: AxiosError) => {
    throw axios.isCancel(error) ? error : explain(error);
  },
);

function explain({ response, config }: AxiosError): ApiError {
  const { code = "refused", message } = Object(response?.data) as {
    code?: string;
    message?: string;
  };
  // A 5xx that gives its reason is the server speaking of another service, such as Steam.
  if (!response || (response.status >= 500 && (!message || code === "server_error"))) {
    serverAnswers$.set(false);
    return new ApiError("offline", message ?? i18next.t("offlineAction"));
  }
  serverAnswers$.set(true);
  const token = session$.peek()?.token;
  // A late refusal of an earlier token must not end the session that replaced it.
  if (response.status === 401 && config?.headers.Authorization === (token && `Bearer ${token}`)) {
    void setSession(null);
    signInWanted.fire();
  }
  return new ApiError(code, message ?? i18next.t("failedTitle"), response.status);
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
