import { useSelector } from "@legendapp/state/react";
import { useMemo } from "react";
import { photoPart } from "../../platform/photoFiles";
import { absoluteUrl, api } from "../api/client";
import { usePictureAddress } from "../downloads/pictures";
import { session$ } from "../session/session";

/** A picture takes longer than a list on a slow connection. */
const UPLOAD_TIMEOUT_MS = 60_000;

/** Gives the stored picture's address, which the server forgets unless a record takes it. */
export async function uploadPhoto(uri: string): Promise<string> {
  const data = new FormData();
  data.append("photo", await photoPart(uri));
  const headers = { "Content-Type": "multipart/form-data" };
  return (await api("POST /api/uploads", {}, { data, headers, timeout: UPLOAD_TIMEOUT_MS })).url;
}

/** The session goes only to our own server, whose addresses are relative. */
export function usePrivateSource(
  url: string,
): { uri: string; headers?: Record<string, string> } | undefined {
  const token = useSelector(() => session$.get()?.token);
  const uri = usePictureAddress(url);
  return useMemo(() => {
    if (uri === undefined) return undefined;
    return token && url.startsWith("/") && uri === absoluteUrl(url)
      ? { uri, headers: { Authorization: `Bearer ${token}` } }
      : { uri };
  }, [token, url, uri]);
}
