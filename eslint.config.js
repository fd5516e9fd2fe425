const { builtinModules } = require("node:module");
const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

const inSrc = (name) => `src/${name}`;

/** Each may import only those before it. */
const ENGINE = ["geo", "map-package", "routing", "directions", "guidance", "search", "engine"].map(
  (name) => `src/lib/${name}`,
);
/** The app from the bottom up, under the same rule. */
const APP_LAYERS = ["lib", "platform", "services", "store", "hooks", "components", "providers", "app"].map(
  inSrc,
);
const APP = [...APP_LAYERS.slice(1), "src/i18n", "src/theme"];
const OUTSIDE_APP = ["mapmaker", "server", "cli", "bench", "scripts"];
const REACT_RULES = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((rule) => /^react(-hooks)?\//.test(rule));
const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**"];

const forbid = (target, from, message) => ({ target, from, message });
const oneWay = (folders) =>
  folders.flatMap((folder, index) =>
    folders.slice(index + 1).map((above) => ({
      ...forbid(folder, above, `${folder} is below ${above}.`),
      // The HTTP client reads the token there.
      ...(folder === "src/services" && above === "src/store" && { except: ["./online/session-store.ts"] }),
    })),
  );
const LAYERS = [
  ...oneWay(ENGINE),
  ...oneWay(APP_LAYERS),
  {
    target: ENGINE,
    from: "src",
    except: [...ENGINE.map((folder) => folder.replace("src", ".")), "./types"],
    message: "The engine imports nothing else of ours.",
  },
  { ...forbid("src/components/ui", "src/components", "The UI kit knows no screen."), except: ["./ui"] },
  forbid(["mapmaker", "server", "cli"], ["bench", "scripts", "e2e"], "An installed copy has no tools."),
  forbid("src", OUTSIDE_APP, "The app runs without Node."),
  forbid("mapmaker", [...APP, "server", "cli"], "The compiler imports only the engine."),
  forbid("server", [...APP, "cli"], "The server shares only the engine and API types with the app."),
  forbid("cli", APP, "The command imports all but the app."),
];

/** Bans Node's modules, and any packages whose names start so. */
const noImportsOf = (starts, message) => [
  "error",
  { paths: builtinModules, patterns: [{ regex: `^(${["node:", ...starts].join("|")})`, message }] },
];
const REACT_AND_EXPO = ["react", "@react", "expo", "@expo"];

const HOST_GLOBALS = `window document navigator self process Buffer require fetch performance console
  setTimeout setInterval setImmediate requestAnimationFrame queueMicrotask`.split(/\s+/);
const NO_CLOCK = "The engine has no clock: take the time as an argument.";

module.exports = defineConfig([
  globalIgnores(["dist", "android", "ios", ".expo", ".turnbyturn", "test-results", "expo-env.d.ts"]),
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    // tsc checks these, and far sooner.
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/named": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    // React's rules take over half of the time, and have nothing to find here.
    files: [`{${[...OUTSIDE_APP, "e2e"]}}/**`, "src/lib/**"],
    rules: Object.fromEntries(REACT_RULES.map((rule) => [rule, "off"])),
  },
  {
    files: ["**/*.{js,mjs}"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "import/no-restricted-paths": ["error", { zones: LAYERS }],
    },
  },
  {
    files: ["src/**"],
    ignores: TESTS,
    rules: { "no-restricted-imports": noImportsOf([], "The app runs without Node.") },
  },
  {
    files: ["src/lib/**"],
    ignores: TESTS,
    rules: { "no-restricted-imports": noImportsOf(REACT_AND_EXPO, "src/lib has no screen and no device.") },
  },
  {
    files: ENGINE.map((folder) => `${folder}/**`),
    ignores: TESTS,
    rules: {
      "no-restricted-imports": noImportsOf([...REACT_AND_EXPO, "zustand"], "The engine is plain TypeScript."),
      "no-restricted-globals": ["error", ...HOST_GLOBALS],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: NO_CLOCK },
        { property: "toSorted", message: "Hermes lacks it." },
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: NO_CLOCK },
      ],
    },
  },
]);
