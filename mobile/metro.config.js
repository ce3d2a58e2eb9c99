const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

// MathJax names its font through an import map that points at a font we do not ship.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.replace(/^#default-font\//, '@mathjax/mathjax-tex-font/js/'),
    platform,
  );

module.exports = config;
