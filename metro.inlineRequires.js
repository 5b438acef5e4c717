/** Has each module evaluated on first use, so that launch loads only its own. */
exports.withInlineRequires = config => {
  config.transformer.getTransformOptions = async () => ({
    transform: {experimentalImportSupport: true, inlineRequires: true},
  });
  return config;
};
