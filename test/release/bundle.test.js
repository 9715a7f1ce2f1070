const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { describe, it } = require('node:test');
const { RELEASE_API_URL, runExpo } = require('./runExpo');

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(benchmarks|dev|e2e|test)\/|\.test\.js$/;

function exportBundle(platform) {
  const outputDirectory = path.join('build', 'bundles', platform);
  const options = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
  runExpo(['export', '--platform', platform, ...options]);
  const readOutput = (fileName) => readFileSync(path.join(outputDirectory, fileName), 'utf8');
  const { bundle, assets } = JSON.parse(readOutput('metadata.json')).fileMetadata[platform];
  const { sources } = JSON.parse(readOutput(`${bundle}.map`));
  return { assets, code: readOutput(bundle), sources };
}

for (const platform of ['ios', 'android']) {
  describe(`${platform} bundle`, () => {
    const { assets, code, sources } = exportBundle(platform);

    it('starts from the production entry point', () => {
      assert.ok(sources.includes('/index.js'));
    });

    it('contains no development or test module', () => {
      const developmentSources = sources.filter((source) =>
        DEVELOPMENT_SOURCE_PATTERN.test(source),
      );

      assert.deepEqual(developmentSources, []);
    });

    it('contains the configured API URL', () => {
      assert.ok(code.includes(RELEASE_API_URL));
    });

    it('contains one font', () => {
      assert.equal(assets.filter((asset) => asset.ext === 'ttf').length, 1);
    });
  });
}
