// Metro's worker, for exporting both phones in one process. A file that does not ask which
// platform it is on compiles to the same code for both, so it is compiled once.
const worker = require(require("expo/metro-config").unstable_transformerPath);

const ASKS_PLATFORM = /Platform|EXPO_OS/;
const results = new Map();

async function transform(config, root, name, source, options) {
  const compile = () => worker.transform(config, root, name, source, options);
  if (options.type === "asset" || ASKS_PLATFORM.test(source.toString())) return compile();
  const key = `${options.type} ${name}`;
  // Kept as text, since Metro changes the result that it is given.
  if (!results.has(key)) results.set(key, compile().then(JSON.stringify));
  return JSON.parse(await results.get(key));
}

module.exports = { ...worker, transform };
