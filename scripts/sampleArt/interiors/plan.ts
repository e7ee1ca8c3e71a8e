import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parse } from "yaml";
import type { Point } from "../lib/geometry";
import type { FURNISHINGS } from "./furnishings";

export interface Room {
  name: string;
  at: Point;
  width: number;
  height: number;
  shape: "box" | "round" | "cavern";
  furnishing?: keyof typeof FURNISHINGS;
}

export interface FloorPlan {
  /** The picture's path among the samples. */
  file: string;
  /** Where to save a small copy for a page. */
  figure?: string;
  title: string;
  style: "stone" | "cave" | "ship";
  /** The outer wall, as path data. */
  hull?: string;
  /** How far down the picture the open air reaches. */
  grassTo?: number;
  rooms: Room[];
  passages: [Room, Room][];
}

interface Written extends Omit<FloorPlan, "rooms" | "passages"> {
  rooms: Record<string, [number, number, number, number, Room["shape"], Room["furnishing"]]>;
  /** Each is a chain of room names, joined by " > ". */
  passages: string[];
}

export function readFloorPlans(name: string): FloorPlan[] {
  const plans: Written[] = parse(readFileSync(join(import.meta.dirname, `${name}.yaml`), "utf8"));
  return plans.map((plan) => {
    const rooms = Object.entries(plan.rooms).map(
      ([name, [x, y, width, height, shape, furnishing]]): Room => ({
        name,
        at: [x, y],
        width,
        height,
        shape,
        furnishing,
      }),
    );
    const passages = plan.passages.flatMap((chain) => {
      const stops = chain.split(" > ").map((stop) => {
        const room = rooms.find((room) => room.name === stop);
        if (!room) throw new Error(`${plan.title} has no room "${stop}".`);
        return room;
      });
      return stops.slice(1).map((stop, i): [Room, Room] => [stops[i]!, stop]);
    });
    return { ...plan, rooms, passages };
  });
}
