import { hashText } from "../hash";
import { breakAt } from "./textBreaks";

/** What is inside these runs on, or sits side by side. */
const INDIVISIBLE = new Set(["p", "tr"]);

/** A block with words or a picture of its own: a paragraph, heading, list item or table row. */
export interface Paragraph<Handle> {
  handle: Handle;
  /** With single spaces. For a block without words, the address of its first picture. */
  text: string;
}

interface Block<Handle> extends Paragraph<Handle> {
  tag: string;
  picture?: string;
}

/**
 * Finds a page's paragraphs as it is told of each tag and text in turn. The frame tells it of
 * elements and the server of published HTML, so both see the same paragraphs.
 */
export class ParagraphReader<Handle> {
  private readonly blocks: Block<Handle>[] = [];
  /** For each open element, the block that its text belongs to. */
  private readonly within: (Block<Handle> | undefined)[] = [];

  open(tag: string, handle: Handle): void {
    let block = this.within.at(-1);
    if (tag !== "br" && breakAt(tag) === "\n" && !INDIVISIBLE.has(block?.tag ?? "")) {
      this.blocks.push((block = { tag, handle, text: "" }));
    }
    this.within.push(block);
  }

  text(words: string): void {
    const block = this.within.at(-1);
    if (block) block.text += words;
  }

  picture(address: string): void {
    const block = this.within.at(-1);
    if (block) block.picture ??= address;
  }

  close(): void {
    this.within.pop();
  }

  paragraphs(): Paragraph<Handle>[] {
    return this.blocks.flatMap(({ handle, text, picture }) => {
      const own = text.replace(/\s{2,}|[^\S ]/g, " ").trim() || picture;
      return own ? [{ handle, text: own }] : [];
    });
  }
}

export function fingerprint(text: string): string {
  return hashText(text).toString(36);
}

/** A fingerprint that differs when a paragraph's words do, and not when its lines are wrapped anew. */
export function wordingOf(text: string): string {
  return fingerprint(text.replaceAll(" ", ""));
}
