import type { RoadPath } from "../../routing/road-path";
import type { Step } from "../step";

export type Pass = (steps: Step[], path: RoadPath) => Step[];

/** What stands in place of a step and the `count - 1` after it. */
export interface Replacement {
  steps: Step[];
  count: number;
}

/** A pass that looks for a pattern at each step in turn. */
export function rewriting(
  match: (steps: Step[], index: number, path: RoadPath) => Replacement | undefined,
): Pass {
  return (steps, path) => {
    const rewritten: Step[] = [];
    for (let index = 0; index < steps.length;) {
      const replacement = match(steps, index, path);
      if (replacement) rewritten.push(...replacement.steps);
      else rewritten.push(steps[index]);
      index += replacement?.count ?? 1;
    }
    return rewritten;
  };
}
