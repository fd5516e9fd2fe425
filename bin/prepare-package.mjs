// Builds what an installed copy ships: the command's bundle and the web app.
import { execSync } from "node:child_process";
import { readFileSync, realpathSync, rmSync } from "node:fs";
import { isBuiltin } from "node:module";
import { bundle } from "./bundle.mjs";

// Installing from a git URL runs only `prepare`, and so does a plain install, which must stay quick.
const isPlainInstall =
  process.env.npm_lifecycle_event === "prepare" &&
  realpathSync(process.env.INIT_CWD ?? ".").startsWith(realpathSync("."));

function checkImports({ outputs }) {
  const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));
  const missing = Object.values(outputs)
    .flatMap((output) => output.imports)
    .filter(({ external, path }) => external && !isBuiltin(path))
    .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0])
    .filter((name) => !(name in dependencies));
  if (missing.length)
    throw new Error(`the command imports ${[...new Set(missing)].join(", ")}: add to "dependencies"`);
}

if (!isPlainInstall) {
  rmSync("dist/cli", { recursive: true, force: true });
  checkImports(await bundle("cli/main.ts"));
  // `npm pack` prints the tarball's name on standard output, so progress goes to standard error.
  execSync("npm run --silent build:web", { stdio: ["ignore", 2, 2] });
}
