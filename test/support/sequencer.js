const { default: DefaultSequencer } = require('@jest/test-sequencer');

function getProjectName(test) {
  return test.context.config.displayName.name;
}

/**
 * With a cold cache, a platform's first test transforms about 2,000 modules, and so does every test
 * of that platform that runs beside it. One test per platform therefore runs beside the logic tests.
 */
module.exports = class ColdCacheSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const listProjectTests = (name) => sortedTests.filter((test) => getProjectName(test) === name);
    const firstTests = ['ios', 'android'].flatMap((name) => listProjectTests(name).slice(0, 1));
    return [...new Set([...firstTests, ...listProjectTests('logic'), ...sortedTests])];
  }
};
