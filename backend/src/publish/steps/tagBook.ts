import type { Tag } from "@ggr/domain/content/playthrough";
import { MISSABLE } from "@ggr/domain/playthrough/tags";
import { append } from "../directory";
import type { GuideSettings } from "../guideSettings";
import { LIMITS } from "../limits";
import { readable, slug } from "../names";
import type { StepMark } from "../pages/tree";
import { Fault, type Place } from "../problems";

type Declared = GuideSettings["value"]["tags"][number];

/** Known without being declared, also as classes. */
const BUILT_IN: Declared[] = [
  { id: MISSABLE, name: "Missable", class: [] },
  { id: "second-run", name: "Second run", class: [], off: true },
];

/** A guide's tags: those of guide.yaml, the built-in ones, and any that a step names. */
export class TagBook {
  private readonly tags = new Map<string, Tag>();
  private readonly byClass = new Map<string, string[]>();
  private readonly used = new Set<string>();

  constructor(declared: Declared[]) {
    for (const tag of [...declared, ...BUILT_IN]) {
      const id = slug(tag.id ?? tag.name);
      const offAtFirst = tag.off ?? BUILT_IN.find((known) => known.id === id)?.off ?? false;
      if (!this.tags.has(id)) this.tags.set(id, { id, name: tag.name, offAtFirst });
      for (const name of [id, ...tag.class]) append(this.byClass, name.toLowerCase(), id);
    }
  }

  /** The ids of a step's tags. Classes count only where they are mapped: most are a site's styling. */
  of({ tags, classes }: Pick<StepMark, "tags" | "classes">, place: Place): string[] {
    const named = tags.flatMap(
      (name) => this.byClass.get(name.toLowerCase()) ?? this.add(name, place),
    );
    const mapped = classes.flatMap((name) => this.byClass.get(name) ?? []);
    return [...new Set([...named, ...mapped])].sort();
  }

  /** Returns its argument. */
  use(ids: string[]): string[] {
    for (const id of ids) this.used.add(id);
    return ids;
  }

  inUse(): Tag[] {
    return [...this.tags.values()].filter(({ id }) => this.used.has(id));
  }

  private add(name: string, place: Place): string {
    const id = slug(name);
    if (this.tags.has(id)) return id;
    if (this.tags.size >= LIMITS.tags)
      throw new Fault(place, `A guide may have ${LIMITS.tags} tags.`);
    this.tags.set(id, { id, name: readable(name).slice(0, LIMITS.idLength), offAtFirst: false });
    return id;
  }
}
