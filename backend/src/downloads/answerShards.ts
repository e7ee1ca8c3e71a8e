import { shardOf } from "@ggr/domain/downloads/storedRoutes";
import { giveWay } from "../giveWay";
import { deflate, inflate } from "./compression";

/** What a phone parses to open one marker or item. */
const SHARD_CHARACTERS = 128_000;
const MOST_SHARDS = 2 ** 20;
/** All the answers of a shard are in one pile, or all those of a pile in one shard. */
const PILES = 16;
const BLOCK_CHARACTERS = 64_000;

interface Pile {
  blocks: Buffer[];
  /** The lines since the last block. */
  text: string;
}

/**
 * Shares one route's answers out among files, by their ids. The number of files is known only at
 * the end, so the answers wait compressed, and are unpacked a pile at a time.
 */
export class AnswerShards {
  private size = 0;
  private readonly piles = Array.from({ length: PILES }, (): Pile => ({ blocks: [], text: "" }));

  async add(id: string, json: string): Promise<void> {
    this.size += json.length;
    const place = shardOf(id, MOST_SHARDS);
    const pile = this.piles[place % PILES]!;
    pile.text += `${place} ${JSON.stringify(id)}:${json}\n`;
    if (pile.text.length < BLOCK_CHARACTERS) return;
    pile.blocks.push(await deflate(Buffer.from(pile.text)));
    pile.text = "";
  }

  /** Each file's place and bytes, in no order. */
  async *files(): AsyncGenerator<[place: number, bytes: Buffer]> {
    // A power of two, so that a small edit leaves the other answers in the files they were in.
    const count = 2 ** Math.max(0, Math.ceil(Math.log2(this.size / SHARD_CHARACTERS)));
    const rounds = Math.min(count, PILES);
    for (let round = 0; round < rounds; round++) {
      const shards = new Map<number, string[]>();
      for (let place = round; place < count; place += rounds) shards.set(place, []);
      for await (const line of linesOf(this.piles.filter((_, at) => at % rounds === round))) {
        shards.get(parseInt(line) % count)!.push(line.slice(line.indexOf(" ") + 1));
      }
      for (const [place, answers] of shards) {
        await giveWay();
        yield [place, Buffer.from(`{${answers.join()}}`)];
      }
    }
  }
}

async function* linesOf(piles: Pile[]): AsyncGenerator<string> {
  const lines = (text: string): string[] => text.split("\n").slice(0, -1);
  for (const { blocks, text } of piles) {
    for (const block of blocks) yield* lines((await inflate(block)).toString());
    yield* lines(text);
  }
}
