const { EsbuildPlugin } = require('esbuild-loader');
const HtmlWebpackPlugin = require('html-webpack-plugin');

const target = 'es2022';

module.exports = {
  mode: 'production',
  entry: './src/index.tsx',
  output: { publicPath: '/desk/', filename: '[name].[contenthash].js', clean: true },
  resolve: { extensions: ['.tsx', '.ts', '.js'] },
  module: {
    rules: [
      { test: /\.tsx?$/, loader: 'esbuild-loader', options: { target, jsx: 'automatic' } },
      { test: /\.css$/, type: 'asset/source' },
    ],
  },
  optimization: { minimizer: [new EsbuildPlugin({ target })] },
  plugins: [new HtmlWebpackPlugin({ template: 'public/index.html', favicon: 'public/icon.svg' })],
  cache: { type: 'filesystem', buildDependencies: { config: [__filename] } },
  performance: false,
  stats: 'errors-warnings',
};
