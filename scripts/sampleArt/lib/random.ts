import { createNoise2D } from "simplex-noise";

export interface Random {
  next(): number;
  between(low: number, high: number): number;
  pick<T>(choices: readonly T[]): T;
}

/** The same seed always gives the same picture, so redrawing changes no file needlessly. */
export function seeded(seed: number): Random {
  let state = seed * 7919 + 104729;
  const next = (): number => (state = (state * 48271) % 2147483647) / 2147483647;
  return {
    next,
    between: (low, high) => low + next() * (high - low),
    pick: (choices) => choices[Math.floor(next() * choices.length)]!,
  };
}

/** About -1 to 1. `size` is the width of its largest features. */
export type Noise = (x: number, y: number, size: number, octaves?: number) => number;

export function fractalNoise(seed: number, ridged = false): Noise {
  const noise = createNoise2D(seeded(seed).next);
  return (x, y, size, octaves = 1) => {
    let sum = 0;
    let weight = 0.6;
    for (let octave = 0, scale = 1 / size; octave < octaves; octave++, scale *= 2.03) {
      const value = noise(x * scale + octave * 17, y * scale);
      const crest = (1 - Math.abs(value)) ** 2;
      sum += weight * (ridged ? crest : value);
      // Detail gathers on the crests and leaves the valleys smooth, as erosion does.
      weight *= ridged ? 0.25 + 0.4 * crest : 0.5;
    }
    return sum;
  };
}
