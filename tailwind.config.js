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
  "raised",
];

/** The tokens get their values from utils/theme.ts. */
module.exports = {
  content: ["./{app,screens,components}/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: Object.fromEntries(TOKENS.map((token) => [token, `var(--${token})`])),
      fontFamily: { display: ["ChakraPetch"] },
    },
  },
};
