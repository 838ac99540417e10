module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src' }, cwd: __dirname }],
    '@babel/plugin-transform-export-namespace-from',
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
