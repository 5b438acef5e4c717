/** babel-jest with one cache for both phones. Jest keeps one for each project. */

const fs = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest').default;

exports.createTransformer = babelOptions => {
  const transformer = babelJest.createTransformer(babelOptions);
  // A cache key includes the options, and `babelOptions` names the platform.
  const {getCacheKey: getSharedKey} = babelJest.createTransformer();

  function getSharedPath(source, filePath, options) {
    // The one value that babel-preset-expo inlines for a platform under test.
    const configString = source.includes('EXPO_OS')
      ? babelOptions.caller.platform
      : '';
    const key = getSharedKey(source, filePath, {
      ...options,
      configString,
    });
    return path.join(options.config.cacheDirectory, 'phones', key);
  }

  return {
    getCacheKey: transformer.getCacheKey,
    process(...args) {
      const sharedPath = getSharedPath(...args);
      if (!fs.existsSync(sharedPath)) {
        const temporaryPath = `${sharedPath}.${process.pid}`;
        fs.mkdirSync(path.dirname(sharedPath), {recursive: true});
        fs.writeFileSync(
          temporaryPath,
          JSON.stringify(transformer.process(...args)),
        );
        fs.renameSync(temporaryPath, sharedPath);
      }
      return JSON.parse(fs.readFileSync(sharedPath, 'utf8'));
    },
  };
};
