const { builtinModules } = require("node:module");
const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

/** Each may import only those before it. */
const ENGINE = ["geo", "map-package", "routing", "directions", "guidance", "search", "engine"].map(
  (name) => `src/lib/${name}`,
);
const SCREENS = ["src/app", "src/components", "src/providers", "src/hooks"];
const APP = [...SCREENS, "src/store", "src/services", "src/i18n", "src/theme", "src/platform"];
const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**"];

const forbid = (target, from, message) => ({ target, from, message });
const LAYERS = [
  ...ENGINE.slice(0, -1).map((folder, index) =>
    forbid(folder, ENGINE.slice(index + 1), "Engine folders import only those before them."),
  ),
  {
    target: ENGINE,
    from: "src",
    except: [...ENGINE.map((folder) => folder.replace("src", ".")), "./types"],
    message: "The engine imports nothing else of ours.",
  },
  forbid("src/lib", [...SCREENS, "src/store"], "src/lib holds logic, below the stores and screens."),
  forbid("src/platform", [...SCREENS, "src/store", "src/services"], "src/platform is below the stores and screens."),
  forbid(["src/store", "src/services"], ["src/app", "src/components"], "Stores and services know no screens."),
  forbid("src", ["mapmaker", "server", "cli", "bench", "scripts"], "The app runs without Node."),
  forbid("mapmaker", [...APP, "server", "cli"], "The compiler imports only the engine."),
  forbid("server", [...APP, "cli"], "The server shares only the engine and API types with the app."),
  forbid("cli", APP, "The command imports all but the app."),
];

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
    files: ENGINE.map((folder) => `${folder}/**`),
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: builtinModules,
          patterns: [{ regex: "^(node:|react|expo|@expo|@react|zustand)", message: "The engine is plain TypeScript." }],
        },
      ],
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
