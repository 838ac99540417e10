module.exports = (api) => {
  // webpack needs the modules left as they are, to drop what is unused.
  const web = api.caller((caller) => caller?.name === 'babel-loader');
  return {
    presets: [
      ['module:@react-native/babel-preset', { disableImportExportTransform: web }],
    ],
    plugins: [
      ['module-resolver', { alias: { '@': './src' }, cwd: __dirname }],
      '@babel/plugin-transform-export-namespace-from',
    ],
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
