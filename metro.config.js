const {getDefaultConfig} = require('@react-native/metro-config');

// Metro calls this, and Node 20 does not have it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => {
    Object.assign(resolvers, {resolve, reject});
  });
  return resolvers;
};

module.exports = getDefaultConfig(__dirname);
