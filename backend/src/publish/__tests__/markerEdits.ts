import { Ledger } from "../identity/ledger";
import { markerRules } from "../identity/markers/markerRules";

/** A map whose markers each know which they truly are, and the edits that editors make to one. */
export function seeded(seed: number) {
  return () => (seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

const LAYOUTS = {
  grid: (n) => [50 + (n % 30) * 25, 50 + Math.floor(n / 30) * 25],
  scattered: (n, random) => LAYOUTS.grid(n).map((unit) => unit + Math.round(random() * 120) / 10),
};
export const LAYOUT_NAMES = Object.keys(LAYOUTS);

export function seedMap(layout, count, { described, numbered }, random) {
  const markers = Array.from({ length: count }, (_, truth) => {
    const [x, y] = LAYOUTS[layout](truth, random);
    const title = numbered ? `seed ${truth + 1}` : "seed";
    return { truth, x, y, category: "seeds", title, note: described ? truth + 1 : 0 };
  });
  return { side: 1000, markers };
}

const each = (map, change) => ({
  ...map,
  markers: map.markers.map((one, at) => ({ ...one, ...change(one, at) })),
});
const renumbered = (map) => each(map, ({ title }, at) => ({ title: title.replace(/\d+/, at + 1) }));

export const EDITS = {
  "insert one and renumber": (map) => {
    const [first] = map.markers;
    const added = {
      ...first,
      truth: -1,
      x: map.side * 0.97,
      y: map.side * 0.96,
      note: first.note && 1e6,
    };
    return renumbered({ ...map, markers: [added, ...map.markers] });
  },
  "remove some and renumber": (map) =>
    renumbered({ ...map, markers: map.markers.filter((_, at) => at % 17 !== 3) }),
  "add a margin": (map) => ({
    ...each(map, ({ x, y }) => ({ x: x + map.side / 10, y: y + map.side / 10 })),
    side: map.side * 1.2,
  }),
  "slide by one column": (map) => each(map, ({ x }) => ({ x: x + 25 })),
  "scale within the bounds, to whole units": (map) =>
    each(map, ({ x, y }) => ({ x: Math.round(x * 0.83 + 7), y: Math.round(y * 0.83 + 31) })),
  "change the units": (map) => ({
    ...each(map, ({ x, y }) => ({ x: x * 4, y: y * 4 })),
    side: map.side * 4,
  }),
  "grow the bounds and retitle": (map) => ({
    ...each(map, ({ title }) => ({ title: title.replace(/^\D+/, "hidden acorn ") })),
    side: map.side * 1.2,
  }),
  "split the category and retitle": (map) =>
    each(map, ({ title }, at) => {
      const category = at % 2 ? "rock puzzle" : "flower trail";
      return { category, title: title.replace(/^\D+/, `${category} `) };
    }),
  "nudge a fifth": (map, random) =>
    each(map, ({ x }, at) =>
      at % 5 === 2 ? { x: x + map.side * (0.002 + random() * 0.002) } : {},
    ),
  shuffle: (map, random) => ({
    ...map,
    markers: map.markers
      .map((one) => [random(), one])
      .sort((a, b) => a[0] - b[0])
      .map(([, one]) => one),
  }),
};

/** Publishes each edition in turn, and counts the last one's markers against the first one's ids. */
export function outcomeOf(...editions) {
  let stored;
  let made = 0;
  const ids = editions.map(({ side, markers }) => {
    const ledger = new Ledger(stored);
    const claimants = markers.map(({ truth, x, y, ...rest }) => ({
      truth,
      traits: { floor: "1", x: x / side, y: y / side, typed: [x, y].join(), ...rest },
      wanted: () => `m${made++}`,
    }));
    const edges = new Map([["1", { left: 0, top: 0, right: side, bottom: side }]]);
    const assigned = ledger.assign("g~m", "markers", claimants, markerRules(edges));
    stored = JSON.parse(JSON.stringify(ledger.toStored()));
    return new Map(assigned.map(([id, { truth }]) => [id, truth]));
  });
  const [first, last] = [ids[0], [...ids.at(-1)]];
  return {
    wrong: last.filter(([id, truth]) => first.has(id) && first.get(id) !== truth).length,
    lost: last.filter(([id, truth]) => !first.has(id) && truth >= 0).length,
  };
}
