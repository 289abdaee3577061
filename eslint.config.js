const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

/** From the top down. A folder imports from the layers below its own, never from one above. */
const LAYERS = ["app", "screens", "components", "hooks", "services", "types", "search", "utils", "journal"];
const FRAMEWORKS = ["react", "react-*", "@react-*/*", "expo", "expo-*", "nativewind", "moti", "zustand"];

module.exports = defineConfig([
  { ignores: ["dist", "build", "android", "ios", "test-results", ".expo"] },
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      // tsc checks this, and the rule misreads re-exported enums.
      "import/namespace": "off",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", "parent", "sibling"],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "import/no-restricted-paths": [
        "error",
        { zones: LAYERS.slice(1).map((target, above) => ({ target, from: LAYERS.slice(0, above + 1) })) },
      ],
      // These two indexes would double the bundle.
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { paths: ["lucide-react-native", "date-fns"].map((name) => ({ name, allowTypeImports: true })) },
      ],
    },
  },
  {
    files: ["journal/**", "search/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: FRAMEWORKS }],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name=Date][arguments.length=0], MemberExpression[object.name=Date][property.name=now]",
          message: "Rules take the current time as an argument.",
        },
      ],
    },
  },
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
  { files: ["tests/**"], languageOptions: { globals: { ...globals.jest, setTimeZone: "readonly" } } },
]);
