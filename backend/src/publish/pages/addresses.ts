/** What a link or a picture's address points at. */
export type Address =
  | { kind: "web"; url: string }
  | { kind: "marker" | "item" | "checklist"; reference: string }
  | { kind: "file"; path: string; anchor: string }
  | { kind: "refused" };

const CONTENT_KINDS = new Map<string, "marker" | "item" | "checklist">([
  ["marker", "marker"],
  ["item", "item"],
  ["creature", "item"],
  ["checklist", "checklist"],
]);

export function parseAddress(written: string): Address {
  const address = withoutRedirect(written.trim()).replace(/^\/\//, "https://");
  const [prefix = "", scheme = ""] = /^([a-z][a-z0-9+.-]*):/i.exec(address) ?? [];
  const kind = CONTENT_KINDS.get(scheme.toLowerCase());
  if (kind) return { kind, reference: decoded(address.slice(prefix.length)).trim() };
  if (scheme) {
    const allowed = /^(https?|mailto)$/i.test(scheme) && URL.canParse(address);
    return allowed ? { kind: "web", url: new URL(address).href } : { kind: "refused" };
  }
  // Docsify writes routes as `#/page?id=anchor`, and some sites as `?id=page`.
  const [, path = "", query = "", anchor = ""] =
    /^([^?#]*)(?:\?([^#]*))?(?:#([^]*))?$/.exec(address.replace(/^#\//, "/")) ?? [];
  const id = new URLSearchParams(query).get("id") ?? "";
  if (!path) return { kind: "file", path: id, anchor: decoded(anchor) };
  return { kind: "file", path: decoded(path), anchor: decoded(anchor) || id };
}

/** Google Docs sends every link through a page of its own. */
function withoutRedirect(address: string): string {
  const query = /^https?:\/\/(?:www\.)?google\.com\/url\?(.*)/.exec(address)?.[1];
  return (query && new URLSearchParams(query).get("q")) || address;
}

function decoded(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // A bare percent sign is part of the name.
    return text;
  }
}
