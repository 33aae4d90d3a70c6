// Reads the output of `npm run export:native`.
const { readFileSync } = require('node:fs');

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json'));
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const bundle = readFileSync(bundlePath);

  it('is Hermes bytecode', () => {
    expect(bundle.readBigUInt64LE(0)).toBe(HERMES_MAGIC_NUMBER);
  });

  it('is at most 6 MB', () => {
    expect(bundle.length).toBeLessThanOrEqual(6_000_000);
  });

  it('contains the phone services and no module of the preview or the tests', () => {
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`));
    const excludedPattern = /^\/(dev|test)\/|\/(sql\.js|idb-keyval|react-native-web)\//;

    expect(sources).toContain('/src/native/sqlite.ts');
    expect(sources.filter((source) => excludedPattern.test(source))).toEqual([]);
  });
});
