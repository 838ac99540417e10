const path = require('node:path');

const HtmlWebpackPlugin = require('html-webpack-plugin');
const webpack = require('webpack');

const here = (file) => path.join(__dirname, file);
const fontLoader = here('scripts/font-loader.js');
const iconLoader = here('scripts/icon-loader.js');

module.exports = {
  mode: 'production',
  entry: here('web/index.tsx'),
  output: {
    path: here('dist/web'),
    filename: '[name].[contenthash].js',
    publicPath: '/',
    clean: true,
  },
  resolve: {
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
    alias: { '@': here('src'), 'react-native$': here('web/reactNative.js') },
  },
  module: {
    rules: [
      // React Navigation and the icons mix `require` into ES modules.
      { test: /\.m?js$/, type: 'javascript/auto', resolve: { fullySpecified: false } },
      {
        test: /\.tsx?$/,
        loader: 'esbuild-loader',
        options: { target: 'es2022', tsconfig: here('tsconfig.web.json') },
      },
      {
        test: /react-native-animatable.*\.js$/,
        loader: 'esbuild-loader',
        options: { loader: 'jsx' },
      },
      { test: /MaterialDesignIcons\.json$/, loader: iconLoader },
      {
        test: /MaterialDesignIcons\.ttf$/,
        loader: iconLoader,
        type: 'asset/resource',
        generator: { filename: 'icons.[contenthash].woff2' },
      },
      {
        test: /\.(ttf|woff)$/,
        issuer: here('src/platform/pdf'),
        oneOf: [
          // The PDF's own font, arrows and ticks travel in its chunk, and so need no network.
          { test: /Roboto/, loader: fontLoader, options: { inline: true } },
          {
            test: /DejaVuSansCondensed/,
            loader: fontLoader,
            options: { inline: true, only: '←↑→↓↔↕↖↗↘↙⇒✓✔✗✘☐☑★☆' },
          },
          { loader: fontLoader },
        ],
      },
      { test: /\.(wasm|png)$/, type: 'asset/resource' },
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({
      template: here('web/index.html'),
      favicon: here('web/icon.svg'),
    }),
    new webpack.DefinePlugin({ __DEV__: false }),
    new webpack.IgnorePlugin({
      resourceRegExp: /^\.\/locale$/,
      contextRegExp: /moment$/,
    }),
  ],
  // Libraries try these optional packages and carry on without them.
  ignoreWarnings: [/Can't resolve '.*(reanimated|worklets|expo|vector-icons)/],
  performance: false,
  stats: 'errors-warnings',
};
