const { execFileSync } = require("node:child_process");

/** Writes the stylesheet that Metro would give each phone. */
module.exports = () => {
  for (const platform of ["ios", "android"]) {
    execFileSync(
      process.execPath,
      [require.resolve("tailwindcss/lib/cli.js"), "-i", "global.css", "-o", `build/styles.${platform}.css`],
      {
        env: { ...process.env, NATIVEWIND_OS: platform },
        stdio: "pipe",
      },
    );
  }
};
