import type { FrameSteps } from "@ggr/domain/reader/frameMessages";
import { control, make } from "./elements";
import { settings } from "./settings";
import { containLists } from "./stepLists";

export const MARKER_LINK = "marker:";
/** A name longer than this would be read out for minutes. */
const LONGEST_NAME = 300;

/** The ticks that the app has told of, and those made here since. */
export const found = new Set<string>();

interface Step {
  item: HTMLElement;
  box: HTMLElement;
  badges: HTMLElement | undefined;
  tickId: string;
  tags: string[];
  /** The step that this one is nested in. */
  parent: Step | undefined;
  done: boolean;
  away: boolean;
}

/** A step's own words: not those of a list in it, and nothing that a spoiler hides. */
function wordsOf(node: Node): string {
  if (!(node instanceof Element)) return node.textContent ?? "";
  if (node.matches("ul,ol,details,summary")) return " ";
  if (node.matches(".shut")) return settings.words.spoiler;
  if (node instanceof HTMLImageElement) return node.alt;
  const words = [...node.childNodes].map(wordsOf).join("");
  return node.matches("p,br,small") ? ` ${words} ` : words;
}

function drawStep(item: HTMLElement, parent?: Step): Step {
  const words = wordsOf(item).replace(/\s+/g, " ").trim().slice(0, LONGEST_NAME);
  const box = control(make("span", "box"), "checkbox", words);
  box.setAttribute("aria-checked", "false");
  item.prepend(box);
  const { step = "", tick = step, tags } = item.dataset;
  let badges: HTMLElement | undefined;
  if (tags) {
    // After the step's first words, and so before any list or further paragraph.
    const line = item.querySelector(":scope > .box + p") ?? item;
    const next = line.querySelector(":scope > :is(ul,ol,details,table,aside,p,.wide)");
    badges = line.insertBefore(make("span", "badges"), next);
  }
  const tagIds = tags?.split(" ") ?? [];
  return { item, box, badges, tickId: tick, tags: tagIds, parent, done: false, away: false };
}

/** One page's steps and marker links, drawn as the ticks and the player's filter say. */
export class PageSteps {
  /** A step that was asked for by name, which no filter hides. */
  private sought: Element | undefined;
  private readonly own = new Map<Element, Step>();
  private missables: Step[] = [];
  private readonly links: HTMLElement[];
  private readonly tally = make("div", "tally");
  private readonly lastCall = make("section", "last-call");
  private look: FrameSteps | undefined;

  constructor(
    private readonly article: HTMLElement,
    private readonly head: HTMLElement,
  ) {
    for (const item of article.querySelectorAll<HTMLElement>("li[data-step]")) {
      const outer = item.parentElement?.closest("li[data-step]");
      this.own.set(item, drawStep(item, outer ? this.own.get(outer) : undefined));
    }
    this.links = [...article.querySelectorAll<HTMLElement>(`a[href^="${MARKER_LINK}"]`)];
    if (this.own.size === 0) return;
    containLists(this.own.keys());
    const button = control(make("span", "chip filter"), "button", settings.words.steps);
    this.tally.append(make("span", "words"), make("span", "bar", make("span", "")), button);
    head.prepend(this.tally);
  }

  /** The step's item, which stays on show until another is sought. */
  seek(stepId: string | undefined): Element | undefined {
    this.sought?.classList.remove("sought");
    const named = ({ item, tickId }: Step): boolean => [item.dataset.step, tickId].includes(stepId);
    this.sought = stepId ? [...this.own.values()].find(named)?.item : undefined;
    this.sought?.classList.add("sought");
    return this.sought;
  }

  stepAt(target: Element): Pick<Step, "tickId" | "box"> | undefined {
    const item = target.closest("li[data-step]");
    return item
      ? (this.own.get(item) ?? this.missables.find((one) => one.item === item))
      : undefined;
  }

  /** Redraws only what differs from the last look, as one comes with every tick. */
  setLook(look: FrameSteps): void {
    const was = this.look;
    this.look = look;
    const differs = (part: (of: FrameSteps) => unknown): boolean =>
      !was || JSON.stringify(part(was)) !== JSON.stringify(part(look));
    const [words, bar] = this.tally.children;
    if (words) words.textContent = look.tally.words;
    bar?.firstElementChild?.setAttribute("style", `width: ${look.tally.share * 100}%`);
    this.article.classList.toggle("fade", look.doneMode !== "show");
    if (differs(({ tags }) => tags)) this.drawBadges(look.tags);
    if (differs(({ lastCall }) => lastCall?.things)) this.drawLastCall(look.lastCall);
    this.lastCall.firstElementChild?.replaceChildren(look.lastCall?.heading ?? "");
    this.paint();
  }

  paint(): void {
    for (const step of [...this.own.values(), ...this.missables]) {
      if (step.done === found.has(step.tickId)) continue;
      step.done = !step.done;
      step.box.setAttribute("aria-checked", String(step.done));
      step.item.classList.toggle("done", step.done);
    }
    for (const link of this.links) {
      const isFound = found.has(link.getAttribute("href")?.slice(MARKER_LINK.length) ?? "");
      if (isFound === link.classList.contains("is-found")) continue;
      link.classList.toggle("is-found", isFound);
      if (isFound) link.title = settings.words.found;
      else link.removeAttribute("title");
    }
    this.hideUnwanted();
  }

  /** A step stays for as long as one nested in it does. */
  private hideUnwanted(): void {
    const { doneMode, tags = {} } = this.look ?? {};
    const needed = new Set<Step | undefined>();
    for (const step of [...this.own.values()].reverse()) {
      const unwanted = (step.done && doneMode === "hide") || step.tags.some((id) => tags[id]?.off);
      const away = unwanted && step.item !== this.sought && !needed.has(step);
      if (!away) needed.add(step.parent);
      if (away !== step.away) step.item.classList.toggle("away", (step.away = away));
    }
  }

  private drawBadges(tags: FrameSteps["tags"]): void {
    for (const step of this.own.values()) {
      const badges = step.tags.flatMap((id) => {
        const tag = tags[id];
        if (!tag) return [];
        const badge = make("span", tag.warns ? "badge warns" : "badge");
        badge.dataset.name = tag.name;
        badge.dir = "ltr";
        return [" ", badge];
      });
      step.badges?.replaceChildren(...badges);
    }
  }

  private drawLastCall(lastCall: FrameSteps["lastCall"]): void {
    this.missables = [];
    if (!lastCall) return this.lastCall.remove();
    const list = make("ul", "");
    for (const { id, title, detail } of lastCall.things) {
      const item = list.appendChild(make("li", "", title, make("small", "", detail)));
      item.dataset.step = id;
      this.missables.push(drawStep(item));
    }
    this.lastCall.replaceChildren(make("h2", ""), list);
    this.head.prepend(this.lastCall);
  }
}
