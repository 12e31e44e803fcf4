module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {cwd: __dirname, alias: {'@': './src'}}],
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Metro handles import() itself; Jest needs it turned into require().
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
