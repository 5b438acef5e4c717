module.exports = api => {
  api.cache(true);
  return {
    presets: [
      ['babel-preset-expo', {jsxImportSource: 'nativewind'}],
      'nativewind/babel',
    ],
    // Jest cannot run `import()`.
    overrides: [
      {
        exclude: name => name?.includes('node_modules'),
        env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
      },
    ],
  };
};
