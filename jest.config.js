const SUPPORT = "<rootDir>/tests/support";
const ALIAS = { "^@/(.*)$": "<rootDir>/$1" };
const MEMORY_STORE = { "^@react-native-async-storage/async-storage$": `${SUPPORT}/memoryStore.js` };

const ES_MODULES = "stemmer|double-metaphone";

const rules = {
  displayName: "rules",
  testMatch: ["<rootDir>/tests/rules/*.test.js"],
  testEnvironment: `${SUPPORT}/zoneEnvironment.js`,
  transform: {
    "\\.(m?js|ts)$": [
      "babel-jest",
      { configFile: false, presets: ["babel-preset-expo"], caller: { name: "metro", platform: "ios" } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
  moduleNameMapper: { ...ALIAS, ...MEMORY_STORE, "^expo-crypto$": `${SUPPORT}/nodeCrypto.js` },
  setupFiles: [`${SUPPORT}/seed.js`],
};

/** The whole app as a phone runs it: its own platform files, React Compiler and NativeWind's native styles. */
function phone(platform) {
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const {
    "\\.[jt]sx?$": [babel, options],
    ...assets
  } = preset.transform;
  return {
    ...preset,
    testMatch: ["<rootDir>/tests/phone/*.test.js"],
    resolver: "react-native-reanimated/jest/resolver",
    transform: {
      ...assets,
      "\\.(m?js|jsx|tsx?)$": [babel, { ...options, caller: { ...options.caller, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(.pnpm|", `(moti|nativewind|@shopify/flash-list|${ES_MODULES}|`),
    ),
    moduleNameMapper: {
      ...MEMORY_STORE,
      "^expo-crypto$": `${SUPPORT}/nodeCrypto.js`,
      "^lucide-react-native/icons/(.*)$": "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      ...preset.moduleNameMapper,
    },
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup", "@shopify/flash-list/jestSetup"],
    setupFilesAfterEnv: [`${SUPPORT}/phoneSetup.js`],
  };
}

module.exports = {
  projects: [rules, phone("ios"), phone("android")],
  globalSetup: `${SUPPORT}/compileStyles.js`,
  testTimeout: 120_000,
};
