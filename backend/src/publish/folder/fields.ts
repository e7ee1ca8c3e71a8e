import { z } from "zod";
import { LIMITS } from "../limits";
import { fieldKey, oneLine } from "../names";

// The kinds of value that settings hold. Each message follows the setting's name.

const NOTHING = new Set<unknown>(["", "~", "null", null]);
const YES = /^(true|yes|y|on|1)$/i;
const NO = /^(false|no|n|off|0)$/i;
const YEAR_FIRST = /^(\d{4})[-/.年년] ?(\d\d?)[-/.月월] ?(\d\d?)[.日일]?(?:[T ].*)?$/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4})\.?(?:[T ,].*)?$/;
const DIGITS_ONLY = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const COLOUR_HINT = 'must be a colour such as "#e8b84a", in quotes.';

function expected(kind: string): { error: (issue: { input?: unknown }) => string } {
  return { error: ({ input }) => (input === undefined ? "is missing." : `must be ${kind}.`) };
}

/** A text value that `read` converts, or refuses by returning undefined. */
function converted<Value>(
  kind: string,
  read: (text: string) => Value | undefined,
): z.ZodType<Value> {
  return z.string(expected(kind)).transform((text, context) => {
    const value = read(text);
    if (value !== undefined) return value;
    context.addIssue({ code: "custom", message: `must be ${kind}.` });
    return z.NEVER;
  });
}

export const text = z.string(expected("text; put it in quotes"));

export const title = text
  .max(LIMITS.titleLength, `may have ${LIMITS.titleLength} characters.`)
  .transform(oneLine);

export const number = converted("a number such as 12.5", (value) =>
  Number.isFinite(Number(value)) ? Number(value) : undefined,
);

export const flag = converted("true or false", (value) =>
  YES.test(value) ? true : NO.test(value) ? false : undefined,
);

export const date = z.string(expected("a date such as 2024-03-09")).transform((value, context) => {
  const [only, other] = readingsOf(value);
  if (only && !other) return only;
  const example = only ? `: ${value} could be ${only} or ${other}` : ", such as 2024-03-09";
  context.addIssue({ code: "custom", message: `must be a date with the year first${example}.` });
  return z.NEVER;
});

/** Every real day that a date could mean. */
function readingsOf(value: string): string[] {
  const [a, b, lastYear] = YEAR_LAST.exec(value)?.slice(1) ?? [];
  const orders = lastYear
    ? [
        [lastYear, b, a],
        [lastYear, a, b],
      ]
    : [(YEAR_FIRST.exec(value) ?? DIGITS_ONLY.exec(value))?.slice(1) ?? withMonthName(value)];
  const days = orders.map(
    ([year, month = "", day = ""]) => `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`,
  );
  return [...new Set(days)].filter((day) => z.iso.date().safeParse(day).success);
}

/** "9 March 2024" and "Mar 9, 2024" leave no doubt, as 03/09/2024 does. */
function withMonthName(value: string): (string | undefined)[] {
  const month = MONTHS.findIndex((name) => new RegExp(`\\b${name}`, "i").test(value)) + 1;
  return [/\b\d{4}\b/.exec(value)?.[0], String(month), /\b\d\d?(?!\d)/.exec(value)?.[0]];
}

export const colour = z
  .string(COLOUR_HINT)
  .refine((value) => hexColour(value) !== undefined, COLOUR_HINT)
  .transform((value) => hexColour(value));

export const webAddress = converted("an address that starts with https://", (value) =>
  /^https?:\/\//i.test(value) && URL.canParse(value) ? new URL(value).href : undefined,
);

/** `#rrggbb`, from that or its short form. */
export function hexColour(value: string): string | undefined {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(value)?.[1]?.toLowerCase();
  return digits && `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`;
}

export function oneOf<const Value extends string>(values: readonly Value[]): z.ZodType<Value> {
  return converted(`one of ${values.join(", ")}`, (value) =>
    values.find((option) => fieldKey(option) === fieldKey(value)),
  );
}

export function list<Item extends z.ZodType>(item: Item): z.ZodDefault<z.ZodArray<Item>> {
  return z.array(item, expected("a list")).default([]);
}

/**
 * Named settings in any letter case; an empty one counts as absent. Other names are reported,
 * unless `othersAllowed`.
 */
export function group<Shape extends z.ZodRawShape>(
  shape: Shape,
  othersAllowed = false,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  const names = new Map(Object.keys(shape).map((name) => [fieldKey(name), name]));
  const message = expected('"name: value" settings');
  return z.preprocess(
    (input) => {
      if (typeof input !== "object" || !input || Array.isArray(input)) return input;
      return Object.fromEntries(
        Object.entries(input)
          .map(([key, value]) => [
            names.get(fieldKey(key).replace("colour", "color")) ?? key,
            value,
          ])
          // An unquoted colour is a YAML comment, which must not pass as no colour.
          .filter(([key, value]) => key === "color" || !NOTHING.has(value)),
      );
    },
    othersAllowed ? z.object(shape, message) : z.strictObject(shape, message),
  ) as z.ZodType<z.output<z.ZodObject<Shape>>>;
}
