import type { Matching } from "../matching";
import { EditHabits } from "./habits";
import { type FloorEdges, type MarkerTraits, type New, type Old, placeMarkers } from "./placing";

/** A matching whose old markers have been moved with their floor. */
export class MarkerMatching {
  readonly published: Old[];
  readonly gone: Old[];
  readonly news: New[];
  readonly pairs: [Old, New][] = [];

  constructor(
    private readonly matching: Matching<MarkerTraits>,
    edges: FloorEdges,
  ) {
    const { olds, news } = placeMarkers(matching, edges);
    this.published = olds.filter(({ of }) => !of.gone);
    this.gone = olds.filter(({ of }) => of.gone);
    this.news = news;
  }

  free(olds = this.published): [Old[], New[]] {
    const { matching } = this;
    return [
      olds.filter(({ of }) => !matching.isTaken(of)),
      this.news.filter(({ of }) => !matching.holderOf(of)),
    ];
  }

  pair(pairs: [Old, New][]): void {
    for (const pair of pairs) if (this.matching.pair(pair[0].of, pair[1].of)) this.pairs.push(pair);
  }

  habits(): EditHabits {
    return new EditHabits(this.pairs, this.published, this.news);
  }
}
