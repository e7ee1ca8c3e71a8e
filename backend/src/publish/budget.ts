import { countInWords, LIMITS, sizeInWords } from "./limits";
import { Fault, type Place } from "./problems";

const ALLOWANCES = {
  text: [LIMITS.allTextBytes, `${sizeInWords(LIMITS.allTextBytes)} of pages, tables and settings`],
  rows: [LIMITS.rows, `${countInWords(LIMITS.rows)} table rows and GeoJSON features`],
  pages: [LIMITS.pages, `${countInWords(LIMITS.pages)} pages and updates`],
  steps: [LIMITS.steps, `${countInWords(LIMITS.steps)} steps`],
  creatures: [LIMITS.creatures, `${countInWords(LIMITS.creatures)} creatures`],
  maps: [LIMITS.maps, `${LIMITS.maps} maps`],
} as const;

/** A guide past a limit on its whole size. Nothing more of it is read. */
class OverBudget extends Fault {
  override readonly isFatal = true;
}

/** The limits that many files share, so that splitting a file does not get around one. */
export class Budget {
  private readonly spent = { text: 0, rows: 0, pages: 0, steps: 0, creatures: 0, maps: 0 };

  spend(kind: keyof typeof ALLOWANCES, amount: number, place: Place): void {
    const [limit, inWords] = ALLOWANCES[kind];
    this.spent[kind] += amount;
    if (this.spent[kind] > limit) throw new OverBudget(place, `A guide may have ${inWords}.`);
  }
}
