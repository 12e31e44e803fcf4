const {readFileSync} = require('node:fs');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

const WEB_PLATFORM = {
  'react-native': 'react-native-web',
  'react-native/asset-registry': 'react-native-web/dist/modules/AssetRegistry',
};

/** Runs React Native on react-native-web. Stand-ins come from main.tsx, never from here. */
function resolveRequest(context, moduleName, platform) {
  const webContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
  };
  return context.resolveRequest(
    webContext,
    WEB_PLATFORM[moduleName] ?? moduleName,
    platform,
  );
}

function servePage(metro) {
  return (request, response, next) => {
    if (request.url.split('?')[0] !== '/') {
      return metro(request, response, next);
    }
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    return response.end(readFileSync(path.join(__dirname, 'index.html')));
  };
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {platforms: ['web'], resolveRequest},
  serializer: {getModulesRunBeforeMainModule: () => []},
  server: {enhanceMiddleware: servePage},
});
