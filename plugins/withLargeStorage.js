const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/** Raises AsyncStorage's 6 MB cap on Android, so that a full journal fits twice during an import. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((item) => item.key !== KEY),
      { type: "property", key: KEY, value: "256" },
    ];
    return mod;
  });
