const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Settings are compiled into modules, and Metro would otherwise serve ones built with earlier values.
config.cacheVersion = JSON.stringify([
  Object.entries(process.env).filter(([name]) => /^(EXPO_PUBLIC_|TERMS_URL|PRIVACY_URL)/.test(name)),
  require('./package.json').version,
]);
config.resolver.assetExts.push('wasm');

// MathJax names its font through an import map that points at a font we do not ship.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.replace(/^#default-font\//, '@mathjax/mathjax-tex-font/js/'),
    platform,
  );

module.exports = config;
