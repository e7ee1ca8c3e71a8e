import { type Document, isMap, isNode, isScalar, Lexer, parseDocument, visit } from "yaml";
import type { z } from "zod";
import type { Build } from "../build";
import { LIMITS, sizeInWords } from "../limits";
import { fieldKey } from "../names";
import { Abandoned, Fault, lineAt, type Place, type Problems, quote } from "../problems";
import { IGNORED } from "../warningKinds";
import { readText, storable } from "./text";

export interface Settings<Value> {
  value: Value;
  /** Where a setting is written, such as `at("floors", 1)`. */
  at(...path: PropertyKey[]): Place;
}

const FRONT_MATTER = /^---[ \t]*\n((?:[^\n]*\n)*?)(?:---|\.\.\.)[ \t]*(?:\n|$)/;
const HAS_SETTING = /^ {0,8}["']?\w[\w -]{0,60}["']?:(\s|$)/m;
const QUOTING_HINT = " Indent with spaces, and put text that holds a colon in quotes.";

/** With `spare` values for what is required, wrong settings are left out and the rest returned. */
export function readYaml<Schema extends z.ZodType>(
  { folder, problems }: Pick<Build, "folder" | "problems">,
  file: string,
  schema: Schema,
  spare?: object,
): Settings<z.output<Schema>> {
  return parseSettings(readText(folder, file, LIMITS.yamlBytes), file, schema, problems, spare);
}

/** Splits a page into its front matter and the rest. */
export function readFrontMatter<Schema extends z.ZodType>(
  source: string,
  file: string,
  schema: Schema,
  problems: Problems,
): Settings<z.output<Schema>> & { body: string } {
  const [block = "", yaml = ""] = FRONT_MATTER.exec(source.slice(0, LIMITS.yamlBytes)) ?? [];
  // Two rules with prose between them are not front matter.
  const isSettings = HAS_SETTING.test(yaml) || !yaml.trim();
  return {
    ...parseSettings(isSettings && yaml ? `\n${yaml}` : "", file, schema, problems),
    body: isSettings ? source.slice(block.length) : source,
  };
}

function parseSettings<Schema extends z.ZodType>(
  text: string,
  file: string,
  schema: Schema,
  problems: Problems,
  spare?: object,
): Settings<z.output<Schema>> {
  const document = text ? parse(text, file) : undefined;
  const at = (...path: PropertyKey[]): Place => ({
    file,
    // Found only when a message needs it.
    get line() {
      return lineAt(text, offsetOf(document?.contents, path));
    },
  });
  const result = schema.safeParse((document && plainValue(document, file)) || {});
  if (result.success) return { value: result.data, at };

  const unknown = result.error.issues.filter((issue) => issue.code === "unrecognized_keys");
  const wrong = result.error.issues.filter((issue) => issue.code !== "unrecognized_keys");
  for (const { path, keys } of unknown) {
    for (const key of keys) {
      problems.warn(at(...path, key), `${quote(key)} is not a setting, so it is ignored.`, IGNORED);
    }
  }
  for (const { path, message } of wrong) {
    const name = path.findLast((step) => typeof step === "string");
    problems.error(at(...path), `${name ? quote(name) : "The file"} ${message}`);
  }
  if (!document || (wrong.length > 0 && !spare) || wrong.some(({ path }) => path.length === 0)) {
    throw new Abandoned();
  }
  const known = (plainValue(document, file) || {}) as object;
  for (const { path, keys } of unknown) for (const key of keys) remove(known, path, key);
  const refused = new Set(wrong.map(({ path }) => fieldKey(String(path[0]))));
  const kept = Object.entries(known).filter(([name]) => !refused.has(fieldKey(name)));
  const stand = Object.entries(spare ?? {}).filter(([name]) => refused.has(fieldKey(name)));
  return { value: schema.parse(Object.fromEntries([...kept, ...stand])), at };
}

/** Every value is read as text, so that `007`, `1.10` and `No` stay as they were typed. */
function parse(text: string, file: string): Document {
  if (text.length > LIMITS.yamlBytes) {
    throw new Fault({ file }, `Settings may take ${sizeInWords(LIMITS.yamlBytes)}.`);
  }
  checkNesting(text, file);
  // The library's own check for repeated keys takes quadratic time.
  const document = parseDocument(text, {
    schema: "failsafe",
    uniqueKeys: false,
    prettyErrors: false,
    merge: true,
    logLevel: "error",
  });
  const [error] = document.errors;
  if (error?.code === "RESOURCE_EXHAUSTION") throw tooDeep(file);
  if (error) {
    const pasted = text.indexOf(":\u00a0");
    if (pasted >= 0) {
      throw new Fault(
        { file, line: lineAt(text, pasted) },
        "The space after the colon is a no-break space. Type it again.",
      );
    }
    const place = { file, line: lineAt(text, error.pos[0]) };
    throw new Fault(place, `This is not valid YAML: ${error.message}.${QUOTING_HINT}`);
  }
  visit(document, {
    Map(_, map) {
      const seen = new Set<string>();
      for (const { key } of map.items) {
        if (!isScalar(key)) continue;
        const name = String(key.source);
        if (seen.size === seen.add(fieldKey(name)).size) {
          const place = { file, line: lineAt(text, key.range?.[0] ?? 0) };
          throw new Fault(place, `${quote(name)} is set twice.`);
        }
      }
    },
  });
  return document;
}

function checkNesting(text: string, file: string): void {
  let brackets = 0;
  let onThisLine = 0;
  let aliases = 0;
  for (const token of new Lexer().lex(text)) {
    if (token === "[" || token === "{") brackets++;
    else if (token === "]" || token === "}") brackets = Math.max(0, brackets - 1);
    else if (token === "-" || token === "?") onThisLine++;
    else if (token === "\n") onThisLine = 0;
    else if (token.startsWith("*") && ++aliases > LIMITS.yamlAliases) {
      throw new Fault({ file }, `A file may use ${LIMITS.yamlAliases} aliases.`);
    }
    if (brackets + onThisLine > LIMITS.nesting) throw tooDeep(file);
  }
}

function tooDeep(file: string): Fault {
  return new Fault({ file }, `Settings may nest ${LIMITS.nesting} deep.`);
}

function plainValue(document: Document, file: string): unknown {
  try {
    return document.toJS({
      maxAliasCount: LIMITS.yamlAliases,
      reviver: (_, value) => (typeof value === "string" ? storable(value).trim() : value),
    });
  } catch (error) {
    throw new Fault({ file }, `Its aliases cannot be expanded: ${(error as Error).message}.`);
  }
}

/** Where the setting starts, or the nearest one around it. */
function offsetOf(node: unknown, [step, ...rest]: PropertyKey[]): number {
  if (!isNode(node)) return 0;
  if (isMap(node)) {
    const pair = node.items.find(({ key }) => fieldKey(String(key)) === fieldKey(String(step)));
    if (pair) return (rest.length > 0 && offsetOf(pair.value, rest)) || offsetOf(pair.key, []);
  } else if ("items" in node && typeof step === "number") {
    return offsetOf(node.items[step], rest);
  }
  return node.range?.[0] ?? 0;
}

function remove(value: unknown, [step, ...rest]: PropertyKey[], key: string): void {
  const record = value as Record<string, unknown>;
  if (step === undefined) return void delete record[key];
  const name = Object.keys(record).find((name) => fieldKey(name) === fieldKey(String(step)));
  if (name) remove(record[name], rest, key);
}
