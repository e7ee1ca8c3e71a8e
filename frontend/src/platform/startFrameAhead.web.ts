/**
 * A browser runs sandboxed frames in a process of their own, which is slow to start. An empty one
 * keeps that process ready for the reader's.
 */
export function startFrameAhead(): void {
  const frame = document.createElement("iframe");
  frame.setAttribute("sandbox", "allow-scripts");
  frame.srcdoc = "<!doctype html>";
  const holder = document.createElement("div");
  holder.hidden = true;
  holder.attachShadow({ mode: "closed" }).append(frame);
  document.body.append(holder);
}
