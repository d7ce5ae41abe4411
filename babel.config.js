module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  overrides: [
    {
      // The contract's input classes carry class-validator's decorators.
      test: file => Boolean(file?.startsWith(require('node:path').join(__dirname, 'shared'))),
      plugins: [
        ['@babel/plugin-proposal-decorators', { version: 'legacy' }],
        ['@babel/plugin-transform-class-properties', { loose: true }],
      ],
    },
  ],
};
