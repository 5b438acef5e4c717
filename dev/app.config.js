const {getConfig} = require('expo/config');

const {name, slug, version, scheme, experiments} = getConfig(
  `${__dirname}/..`,
  {
    skipPlugins: true,
  },
).exp;

module.exports = {
  name,
  slug,
  version,
  scheme,
  experiments: {reactCompiler: experiments.reactCompiler},
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: {bundler: 'metro', output: 'single'},
};
