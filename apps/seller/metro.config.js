const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// The web build's barcode decoder.
config.resolver.assetExts.push('wasm');

// A module runs at its first use, so a cold start to Route skips the schemas, forms, camera, map and printing.
config.transformer.getTransformOptions = async (...parameters) => {
  const options = await getTransformOptions(...parameters);
  return { ...options, transform: { ...options.transform, inlineRequires: true } };
};

module.exports = config;
