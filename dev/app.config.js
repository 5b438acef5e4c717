const {getConfig} = require('expo/config');

const {name, slug, version, scheme} = getConfig(`${__dirname}/..`, {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  slug,
  version,
  scheme,
  experiments: {reactCompiler: true},
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: {bundler: 'metro', output: 'single'},
};
