/** Our own code, and the two libraries whose index would otherwise run every component that they have. */
const RUNS_AT_FIRST_USE = /^(?!.*node_modules)|node_modules[\\/]react-native-(paper|web)[\\/]/;

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Metro's inline requires put off only named imports. This puts off default and namespace imports too, such as zod's.
      test: (file = '') => RUNS_AT_FIRST_USE.test(file),
      presets: [['babel-preset-expo', { disableImportExportTransform: false, lazyImports: () => true }]],
    },
  ],
};
