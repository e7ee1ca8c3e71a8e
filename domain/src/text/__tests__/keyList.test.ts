import fc from "fast-check";
import { expect, test } from "vitest";
import { finish } from "../../chunks";
import { eachMatch, listKeys } from "../keyList";
import { Phrase } from "../phrase";

const text = (units: string, maxLength: number) =>
  fc.string({ unit: fc.constantFrom(...units), maxLength });

test("a list of keys answers as each key would by itself", () => {
  const keys = fc.array(text("abб \n", 7), { maxLength: 600, size: "max" });
  fc.assert(
    fc.property(keys, text("abб ", 5), (keys, query) => {
      const phrase = new Phrase(query);
      const found: number[][] = [];
      finish(eachMatch(finish(listKeys(keys)), phrase, (...match) => found.push(match)));
      const oneByOne = keys.map((key, place) => [place, phrase.closeness(key)]);
      expect(found).toEqual(oneByOne.filter(([, closeness]) => closeness! >= 0));
    }),
  );
});
