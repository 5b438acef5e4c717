const Sequencer = require('@jest/test-sequencer').default;
const sortBy = require('lodash/sortBy');

/**
 * Starts one route suite first and the other phone suites last. With a cold
 * cache, every worker would otherwise transform the same modules at once.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const firstRouteTest = sortedTests.find(({path}) =>
      path.includes('/__tests__/routes/'),
    );
    return sortBy(
      sortedTests,
      test => test !== firstRouteTest,
      ({path}) => !path.includes('/__tests__/services/'),
    );
  }
};
