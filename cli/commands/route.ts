import type { Command } from "commander";

export function addRouteCommand(_program: Command): void {}
