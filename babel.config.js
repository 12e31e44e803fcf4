const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias: {'@': path.join(__dirname, 'src')}}],
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Metro handles import() itself; Jest needs it turned into require().
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
