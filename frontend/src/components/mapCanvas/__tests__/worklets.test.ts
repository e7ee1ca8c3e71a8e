/* eslint-disable @typescript-eslint/no-explicit-any */
import { parseSync, traverse } from "@babel/core";
import { makeMutable } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { drawScene } from "../scene";
import { createCameraDriver } from "../cameraDriver";
import { drift } from "@ggr/domain/map/camera";

// A phone runs worklets in a runtime of their own, where a browser and Jest run them as plain
// functions. So this reads what the build made of them, for what would fail only there.

const UI_GLOBALS = [
  "Date",
  "Float32Array",
  "Infinity",
  "Math",
  "requestAnimationFrame",
  "undefined",
];

function freeNames(code: string): string[] {
  let names: string[] = [];
  const tree = parseSync(`(${code})`, { configFile: false, babelrc: false })!;
  traverse(tree, { Program: ({ scope }) => void (names = Object.keys(scope.globals)) });
  return names;
}

test("all that the UI thread runs is a worklet, and holds all that it uses", () => {
  const events = { touched() {}, tapped() {}, held() {}, settled() {} };
  const { frame: _frame, ...driver } = createCameraDriver(events, makeMutable(0), true);
  const calledBack = new Set<unknown>([scheduleOnRN, ...Object.values(events)]);
  const reached = new Map<any, string>(
    Object.entries({ ...driver, drawScene, drift }).map(([name, value]) => [value, name]),
  );
  const faults: string[] = [];

  for (const [worklet, name] of reached) {
    if (!worklet.__workletHash) {
      faults.push(`${name} is not a worklet`);
      continue;
    }
    for (const free of freeNames(worklet.__initData.code)) {
      if (!UI_GLOBALS.includes(free)) faults.push(`${name} needs the global ${free}`);
    }
    for (const [inner, value] of Object.entries(worklet.__closure)) {
      // A coverage counter.
      if (inner.startsWith("cov_")) continue;
      if (value === undefined) faults.push(`${name} is defined before ${inner}`);
      if (typeof value === "function" && !calledBack.has(value)) reached.set(value, inner);
    }
  }
  expect(faults).toEqual([]);
  expect([...reached.values()]).toEqual(
    expect.arrayContaining(["follow", "cameraAt", "unproject", "drawSprites"]),
  );
});
