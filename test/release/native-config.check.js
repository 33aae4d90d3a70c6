const { execFileSync } = require('node:child_process');
const { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { XML } = require('expo/config-plugins');

// A copy, so that prebuild leaves a developer's own android and ios directories unchanged.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'park-logbook-prebuild-'));

beforeAll(() => {
  for (const name of ['package.json', 'app.json', 'assets', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', projectDirectory, '--no-install'], { stdio: 'pipe' });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

async function readManifests(pattern) {
  const filePaths = globSync(pattern);
  const documents = await Promise.all(
    filePaths.map((filePath) => XML.readXMLAsync({ path: filePath })),
  );
  return documents.map((document) => document.manifest);
}

it('removes every permission that the app or a library requests from an Android release', async () => {
  const manifests = await readManifests([
    `${projectDirectory}/android/app/src/{main,release}/AndroidManifest.xml`,
    'node_modules/{*,@*/*}/android/src/{main,release}/AndroidManifest.xml',
  ]);
  const permissions = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const listNames = (mergeRule) =>
    permissions.filter(({ $ }) => $['tools:node'] === mergeRule).map(({ $ }) => $['android:name']);
  const requestedNames = listNames(undefined);
  const removedNames = listNames('remove');

  expect(requestedNames).toContain('android.permission.INTERNET');
  expect(requestedNames.filter((name) => !removedNames.includes(name))).toEqual([]);
});

it('turns Android cloud backup off', async () => {
  const [manifest] = await readManifests(
    `${projectDirectory}/android/app/src/main/AndroidManifest.xml`,
  );

  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it("has no iOS usage description except the dev launcher's", () => {
  const infoPlist = readFileSync(`${projectDirectory}/ios/ParkLogbook/Info.plist`, 'utf8');

  expect(infoPlist.match(/\w+UsageDescription/g)).toEqual(['NSLocalNetworkUsageDescription']);
});

it("strips the dev launcher's usage description from an iOS release", () => {
  const projectPath = `${projectDirectory}/ios/ParkLogbook.xcodeproj/project.pbxproj`;

  expect(readFileSync(projectPath, 'utf8')).toContain('Strip Local Network Keys for Release');
});
