import { constants } from "node:os";
import { EXPO_ENV, runNode, tool } from "./run";

const STEPS = {
  lint: [tool("eslint"), ".", "--max-warnings", "0"],
  types: [tool("typescript", "tsc"), "--noEmit"],
  unit: [tool("vitest"), "run"],
  // Bundles catch imports that only the web accepts. Hermes's compiler has no build for Arm Linux,
  // and minifying, which checks nothing, would add half as much time again.
  phones: [
    tool("expo"),
    ..."export -p android -p ios --no-bytecode --no-minify --output-dir dist/phones".split(" "),
  ],
  web: [tool("tsx"), "scripts/build-web.ts"],
  browser: [tool("@playwright/test", "playwright"), "test"],
};

type StepName = keyof typeof STEPS;

/** Stages run in turn, and the lanes of a stage side by side. */
const STAGES: StepName[][][] = [
  [["unit"], ["web", "lint", "types"]],
  [["browser"], ["phones"]],
];

/** Browser tests drive in real time, so what runs beside them gets only the time that they leave. */
const priorityOf = (name: StepName): number | undefined =>
  name === "phones" ? constants.priority.PRIORITY_LOW : undefined;

const isTestRun = (name: StepName): boolean => name === "unit" || name === "browser";

async function runStep(name: StepName): Promise<boolean> {
  const startMs = performance.now();
  const { isSuccess, output } = await runNode(STEPS[name], {
    env: EXPO_ENV,
    priority: priorityOf(name),
    stdio: isTestRun(name) ? "inherit" : "pipe",
  });
  if (!isSuccess) process.stdout.write(output);
  console.log(
    `${isSuccess ? "passed" : "FAILED"}: ${name} (${Math.round((performance.now() - startMs) / 1000)} s)`,
  );
  return isSuccess;
}

/** test [STEP…] */
async function test(wanted: string[]): Promise<void> {
  const unknown = wanted.find((name) => !(name in STEPS));
  if (unknown)
    throw new Error(`There is no step "${unknown}". The steps are ${Object.keys(STEPS).join(", ")}.`);
  const failed: StepName[] = [];
  async function runLane(lane: StepName[]): Promise<void> {
    for (const name of lane) {
      if ((wanted.length === 0 || wanted.includes(name)) && !(await runStep(name))) failed.push(name);
    }
  }
  for (const lanes of STAGES) await Promise.all(lanes.map(runLane));
  if (failed.length > 0) throw new Error(`Failed: ${failed.join(", ")}`);
  console.log("All checks passed.");
}

test(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
