/** A tick lays out and paints again no more steps than this. */
const PART = 50;
/** A list up to this long stays whole, so that a screen reader can say how many items it has. */
const LONGEST_WHOLE = 150;

/** Makes each list of steps a part of the page that is drawn by itself, cutting up a long one. */
export function containLists(items: Iterable<Element>): void {
  for (const list of new Set(Array.from(items, (item) => item.parentElement))) {
    if (!list) continue;
    list.classList.add("steps");
    const children = [...list.children];
    if (children.length <= LONGEST_WHOLE || list.hasAttribute("reversed")) continue;
    const first = Number(list.getAttribute("start") ?? 1);
    let last: Element = list;
    for (let from = PART; from < children.length; from += PART) {
      const part = list.cloneNode() as Element;
      part.removeAttribute("id");
      part.classList.remove("runs-on");
      if (list.localName === "ol") part.setAttribute("start", String(first + from));
      part.append(...children.slice(from, from + PART));
      last.classList.add("runs-on");
      last.after(part);
      last = part;
    }
  }
}
