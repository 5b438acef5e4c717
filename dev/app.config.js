const {getConfig} = require('expo/config');

const {name, slug, version, scheme} = getConfig(`${__dirname}/..`, {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  slug,
  version,
  scheme,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: {bundler: 'metro', output: 'single'},
};
