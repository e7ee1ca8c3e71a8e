import { nearSpelling, type Vocabulary, vocabularyOf } from "../text/spelling";
import { matches, searchTerms } from "../text/search";
import { compareKeys } from "../text/sortKey";

/** A row of a browse list, with what finds it and what orders it. */
export interface Entry<Row> {
  row: Row;
  /** What is searched, as the player sees it. */
  texts: string[];
  /** `searchKey(...texts)`. */
  searchKey: string;
  /** Unique in its list, which runs in the plain order of these. */
  place: string;
}

export interface Found<Row> {
  items: Row[];
  /** How many rows match, on every page together. */
  total: number;
  /** The last item's place, when more follow. */
  nextAfter?: string;
  /** When nothing matches: a near spelling that does. */
  suggestion?: string;
}

/** Search and order for a browse list. The server and the offline app both answer with it. */
export class Listing<Row> {
  private readonly entries: Entry<Row>[];
  private readonly keys: string[];
  private vocabulary?: Vocabulary;

  constructor(entries: readonly Entry<Row>[]) {
    this.entries = [...entries].sort((a, b) => compareKeys(a.place, b.place));
    // Slices of one string lie side by side in memory, which makes a scan several times faster.
    const joined = this.entries.map(({ searchKey }) => searchKey).join("\0");
    this.keys = joined.split("\0", this.entries.length);
  }

  /** A page starts after a place, not at a number, so a publish in between shifts no row. */
  find(query: string, after = "", limit = Infinity): Found<Row> {
    const terms = searchTerms(query);
    // Keys hold no punctuation, so a query of nothing else, such as "%", is sought in the text.
    const symbols = terms.length === 1 && !/[\p{L}\p{N}]/u.test(query) ? terms[0] : undefined;
    const longestFirst = [...terms].sort((a, b) => b.length - a.length);
    const matching = symbols
      ? this.entries.filter(({ texts }) => texts.some((text) => text.includes(symbols)))
      : this.entries.filter((_, index) => matches(this.keys[index]!, longestFirst));
    const start = matching.findIndex(({ place }) => place > after);
    const page = start < 0 ? [] : matching.slice(start, start + limit);
    return {
      items: page.map(({ row }) => row),
      total: matching.length,
      nextAfter: page.at(-1) === matching.at(-1) ? undefined : page.at(-1)?.place,
      suggestion: matching.length === 0 && !symbols ? this.suggest(terms) : undefined,
    };
  }

  private suggest(terms: string[]): string | undefined {
    this.vocabulary ??= vocabularyOf(this.keys);
    return nearSpelling(terms, this.vocabulary);
  }
}
