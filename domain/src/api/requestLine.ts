interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

/** Turns a route's key and input into what goes on the wire, with every value escaped. */
export function requestLine(
  key: string,
  input: unknown,
): { method: string; url: string; body: unknown } {
  const { params = {}, query = {}, body } = (input ?? {}) as Parts;
  const [method = "", pattern = ""] = key.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ""),
  );
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) =>
      value === undefined ? [] : [[name, String(value)]],
    ),
  ).toString();
  return { method, url: search ? `${path}?${search}` : path, body };
}
