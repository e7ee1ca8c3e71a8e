import { matches, searchTerms } from "../text/search";
import { compareKeys } from "../text/sortKey";
import { nearSpelling, type Vocabulary, vocabularyOf } from "../text/spelling";
import { isSequelNumber, isSmallWord, TypedNames } from "../text/typedNames";

/** A row of a browse list, with what finds it and what orders it. */
export interface Entry<Row> {
  row: Row;
  /** What is searched, as the player sees it. */
  texts: string[];
  /** They are names, and are found as players type those too: "ds3" for Dark Souls III. */
  areNames?: boolean;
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
  private names?: TypedNames;
  private vocabulary?: Vocabulary;

  constructor(entries: readonly Entry<Row>[]) {
    this.entries = [...entries].sort((a, b) => compareKeys(a.place, b.place));
    // Slices of one string lie side by side in memory, which makes a scan several times faster.
    const joined = this.entries.map(({ searchKey }) => searchKey).join("\0");
    this.keys = joined.split("\0", this.entries.length);
  }

  /** A page starts after a place, not at a number, so a publish in between shifts no row. */
  find(query: string, after = "", limit = Infinity, suggests = true): Found<Row> {
    const terms = searchTerms(query);
    // Keys hold no punctuation, so a query of nothing else, such as "%", is sought in the text.
    const symbols = terms.length === 1 && !/[\p{L}\p{N}]/u.test(query) ? terms[0] : undefined;
    const matching = symbols
      ? this.entries.filter(({ texts }) => texts.some((text) => text.includes(symbols)))
      : this.matching(terms);
    const start = matching.findIndex(({ place }) => place > after);
    const page = start < 0 ? [] : matching.slice(start, start + limit);
    return {
      items: page.map(({ row }) => row),
      total: matching.length,
      nextAfter: page.at(-1) === matching.at(-1) ? undefined : page.at(-1)?.place,
      suggestion: suggests && matching.length === 0 && !symbols ? this.suggest(terms) : undefined,
    };
  }

  private matching(terms: string[]): Entry<Row>[] {
    const telling = terms.filter((term) => !isSmallWord(term));
    const small = terms.filter(isSmallWord);
    if (telling.length === 0) return this.withAll(terms, []);
    // The last may be the start of a longer word, as "and" is of "Andromeda".
    const last = terms.slice(-1).filter(isSmallWord);
    const found = this.withAll([...telling, ...last], small);
    return found.length > 0 || last.length === 0 ? found : this.withAll(telling, small);
  }

  /** A name need not have the `optional` terms. */
  private withAll(terms: string[], optional: string[]): Entry<Row>[] {
    const { entries, keys } = this;
    if (terms.length === 0) return entries;
    const names = (this.names ??= new TypedNames(
      entries.map(({ texts, areNames }) => (areNames ? texts : [])),
    ));
    // The longest word is likely the rarest, and leaves the others the fewest rows to look at.
    const weight = (term: string): number => (isSequelNumber(term) ? 0 : term.length);
    let left: number[] | undefined;
    for (const term of [...terms].sort((a, b) => weight(b) - weight(a))) {
      if (left?.length === 0) break;
      const isTypedAs = names.finder(term);
      const found: number[] = [];
      for (let place = 0; place < (left ?? keys).length; place++) {
        const index = left?.[place] ?? place;
        if (keys[index]!.includes(term) || isTypedAs(index)) found.push(index);
      }
      left = found;
    }
    const rows = (left ?? []).map((index) => entries[index]!);
    if (optional.length === 0) return rows;
    return rows.filter(({ areNames, searchKey }) => areNames || matches(searchKey, optional));
  }

  private suggest(terms: string[]): string | undefined {
    const vocabulary = (this.vocabulary ??= vocabularyOf(this.keys));
    const words = terms.filter((term) => !isSmallWord(term) && !isSequelNumber(term));
    const near = nearSpelling(words, vocabulary);
    if (!near || !terms.some(isSequelNumber)) return near;
    const numbered = [near, ...terms.filter(isSequelNumber)].join(" ");
    return this.matching(searchTerms(numbered)).length > 0 ? numbered : near;
  }
}
