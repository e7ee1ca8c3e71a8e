import type { GuideFiles } from "@ggr/backend/testing/guideFolder";
import type { Member, TestServer } from "@ggr/backend/testing/testServer";
import axios, { type AxiosAdapter, AxiosError, type AxiosResponse } from "axios";
import { File } from "expo-file-system";
import { http } from "../data/api/client";
import { setSession } from "../data/session/session";
import { SERVER_ADDRESS } from "../platform/serverAddress";

type Backend = typeof import("@ggr/backend/testing/index");
declare const loadBackend: () => Promise<Backend>;

export interface Switches {
  /** Past the app's timeout, the call fails as a timeout does. */
  delayMs: number;
  networkError: boolean;
  refuseWith: 401 | 403 | null;
}

export interface StandIn {
  server: TestServer;
  /** Everything that backend/src/testing/index.ts exports. */
  tools: Backend;
  switches: Switches;
  publish(id: string, files: GuideFiles): Promise<unknown>;
  /** Makes an account and signs the app in to it. */
  signIn(role?: "user" | "staff"): Promise<Member>;
}

function adapterFor(server: TestServer, switches: Switches): AxiosAdapter {
  return async (config) => {
    if (switches.delayMs >= (config.timeout || Infinity))
      throw new AxiosError("timeout", "ECONNABORTED", config);
    if (switches.delayMs) await new Promise((resolve) => setTimeout(resolve, switches.delayMs));
    if (switches.networkError) throw new AxiosError("Network Error", "ERR_NETWORK", config);

    const response = { config, statusText: "", headers: {} } as AxiosResponse;
    if (switches.refuseWith) {
      Object.assign(response, {
        status: switches.refuseWith,
        data: { code: "refused", message: "The server refused." },
      });
    } else {
      const reply = await server.app.inject({
        method: config.method as "get",
        url: config.url,
        headers: config.headers.toJSON(true) as Record<string, string>,
        payload: config.data,
      });
      const data =
        config.responseType === "arraybuffer"
          ? Uint8Array.from(reply.rawPayload).buffer
          : reply.body;
      Object.assign(response, { status: reply.statusCode, headers: reply.headers, data });
    }
    if (config.validateStatus?.(response.status) ?? true) return response;
    throw new AxiosError("Refused", "ERR_BAD_RESPONSE", config, null, response);
  };
}

/** A phone fetches files in native code, past axios. Here they take the adapter's way all the same. */
const downloadFile: typeof File.downloadFileAsync = async (address, to, options = {}) => {
  const { data } = await axios.get<ArrayBuffer>(address.replace(SERVER_ADDRESS, ""), {
    adapter: http.defaults.adapter,
    responseType: "arraybuffer",
    headers: options.headers,
    signal: options.signal,
    onDownloadProgress: ({ loaded }) =>
      options.onProgress?.({ bytesWritten: loaded, totalBytes: -1 }),
  });
  (to as File).write(new Uint8Array(data));
  return to as File;
};

/** For each test in the file: the real backend, in memory, behind the app's own axios instance. */
export function withStandIn(options?: Parameters<Backend["startTestServer"]>[0]): StandIn {
  const standIn = {
    publish: (id, files) => standIn.tools.publishFiles(standIn.server, id, files),
    async signIn(role = "user") {
      const member = await standIn.server.addMember(role);
      await setSession({ token: member.token, userId: member.id, role });
      return member;
    },
  } as StandIn;

  const calls: Promise<unknown>[] = [];
  beforeEach(async () => {
    standIn.tools = await loadBackend();
    standIn.server = await standIn.tools.startTestServer(options);
    standIn.switches = { delayMs: 0, networkError: false, refuseWith: null };
    const send = adapterFor(standIn.server, standIn.switches);
    File.downloadFileAsync = downloadFile;
    http.defaults.adapter = (config) => {
      const call = send(config);
      calls.push(call);
      return call;
    };
  });
  afterEach(async () => {
    standIn.switches.networkError = true;
    await Promise.allSettled(calls.splice(0));
    await standIn.server.close();
  });
  return standIn;
}
