const TOKENS = [
  "accent",
  "accent-tint",
  "danger",
  "danger-tint",
  "info",
  "info-tint",
  "gold",
  "gold-tint",
  "dim",
  "faint",
  "raised",
];

/** The tokens get their values from utils/theme.ts. */
module.exports = {
  content: ["./{app,screens,components}/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Otherwise a browser sets some fifty variables on every element.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    extend: {
      colors: Object.fromEntries(TOKENS.map((token) => [token, `var(--${token})`])),
      fontFamily: { display: ["ChakraPetch"] },
    },
  },
};
