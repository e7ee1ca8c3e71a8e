import { shardOf } from "@ggr/domain/downloads/storedRoutes";
import { expect, test } from "vitest";
import { AnswerShards } from "../answerShards";

test.each([
  [3, 1],
  [500, 4],
  [5000, 64],
])("%i answers make %i files, each in the one that its id names", async (count, fileCount) => {
  const answers = Array.from({ length: count }, (_, n): [string, object] => [
    `game~${n} "é"`,
    { text: `${n}\n${"é".repeat(900)}` },
  ]);
  const shards = new AnswerShards();
  for (const [id, answer] of answers) await shards.add(id, JSON.stringify(answer));
  const files: Record<string, object>[] = [];
  for await (const [place, bytes] of shards.files()) files[place] = JSON.parse(bytes.toString());

  expect(files).toHaveLength(fileCount);
  expect(files.flatMap(Object.keys)).toHaveLength(count);
  expect(answers.map(([id]) => [id, files[shardOf(id, fileCount)]![id]])).toEqual(answers);
});
