import { ROOT } from "../run";
import { findCircles } from "./circles";

for (const circle of await findCircles(ROOT, ["domain/src", "backend/src", "frontend/src"])) {
  console.error(`An import circle, between files or between the backend's folders:\n${circle}\n`);
  process.exitCode = 1;
}
