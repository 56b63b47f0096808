module.exports = {
  presets: ["babel-preset-expo"],
  // Babel caches the inlined text, so clear its cache after regenerating a migration.
  plugins: [["inline-import", { extensions: [".sql"] }]],
};
