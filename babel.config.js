module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Metro cannot bundle zod's `export * as` and Kysely's `import()` without these two.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-dynamic-import',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
