import type { Command } from "commander";

export function addDriveCommand(_program: Command): void {}
