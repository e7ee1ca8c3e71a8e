import { setStringAsync } from "expo-clipboard";

/** Opens the system's sheet, or copies the link where the browser has none. */
export async function shareLink(title: string, url: string): Promise<"offered" | "copied"> {
  try {
    await navigator.share({ title, url });
    return "offered";
  } catch (error) {
    if (error instanceof DOMException && error.name === "AbortError") return "offered";
  }
  if (!(await setStringAsync(url))) throw new Error("The browser refused the clipboard.");
  return "copied";
}
