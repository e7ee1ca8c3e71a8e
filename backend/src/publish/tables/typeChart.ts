import type { TypeChart } from "@ggr/domain/database/matchups";
import type { Build } from "../build";
import { naturalOrder } from "../folder/guideFolder";
import { LIMITS } from "../limits";
import { firstSpellings } from "../names";
import { Fault } from "../problems";
import { readRows, tableFiles } from "./common";

export interface Types {
  chart: TypeChart;
  /** A type's name as it was first written, whatever its letter case here. */
  spell(name: string): string;
}

export async function readTypes(build: Build): Promise<Types> {
  const spellings = new Map<string, string>();
  const spell = firstSpellings(spellings);
  const chart = new Map<string, Map<string, number>>();
  const rows = await readRows(build, tableFiles(build, "types"), {
    required: ["attacker", "defender", "multiplier"],
    optional: [],
    numeric: ["multiplier"],
  });
  await build.problems.each(rows, (row) => {
    const [attacker, defender] = [spell(row.required("attacker")), spell(row.required("defender"))];
    if (spellings.size > LIMITS.types)
      throw new Fault(row, `A game may have ${LIMITS.types} types.`);
    const multiplier = row.requiredNumber("multiplier");
    if (multiplier < 0 || multiplier > 1000) {
      throw new Fault(row, '"multiplier" must be from 0 to 1000.');
    }
    const against = chart.get(attacker) ?? new Map<string, number>();
    if ((against.get(defender) ?? multiplier) !== multiplier) {
      throw new Fault(row, `${attacker} against ${defender} already has another multiplier.`);
    }
    chart.set(attacker, against.set(defender, multiplier));
  });
  return { chart: new Map([...chart].sort(([a], [b]) => naturalOrder(a, b))), spell };
}
