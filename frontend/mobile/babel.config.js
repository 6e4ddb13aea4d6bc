module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // NativeWind wraps every View and Text of the files that it compiles, which slows libraries
      // that have no class names. A FlatList therefore takes styles, not class names.
      // A function, because Metro also loads this configuration without a file name.
      exclude: (filename = '') => filename.includes('node_modules'),
      presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    },
  ],
};
