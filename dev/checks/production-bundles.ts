/** Builds the iOS, Android and server bundles and checks their contents by their source maps. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT } from '@/dev/backend/project-root';

interface Bundle {
  /** The source map's path in the output directory. */
  name: string;
  sources: string[];
}

/** Each pattern must match exactly the files with `expectedNames`, in sorted order. */
const APP_CONTENTS = [
  {
    // Each icon set is a font too.
    pattern: /\.[ot]tf$/,
    expectedNames: [
      'Inter_400Regular.ttf',
      'Inter_500Medium.ttf',
      'Inter_600SemiBold.ttf',
      'Inter_700Bold.ttf',
      'Ionicons.ttf',
    ],
  },
  // date-fns itself imports en-US as its default.
  { pattern: /\/date-fns\/locale\/[^/]+$/, expectedNames: ['de.js', 'en-GB.js', 'en-US.js'] },
  // Paper's index imports every component. Its Babel plugin keeps it for names that it cannot map.
  { pattern: /\/react-native-paper\/(src|lib\/\w+)\/index\./, expectedNames: [] },
];

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { cwd: PROJECT_ROOT, stdio: 'inherit' });
}

function readBundles(directory: string): Bundle[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.map'))
    .map((name) => {
      const sourceMap = readFileSync(path.join(directory, name), 'utf8');
      return { name, sources: (JSON.parse(sourceMap) as Pick<Bundle, 'sources'>).sources };
    });
}

function checkProjectSources({ name, sources }: Bundle): void {
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  const forbiddenSources = projectSources.filter((source) => /(^|\/)(dev|tests)\//.test(source));
  assert.deepEqual(forbiddenSources, [], `${name} contains ${forbiddenSources.join(', ')}`);
  console.log(`${name}: ${projectSources.length} project files, none from dev/ or tests/`);
}

function checkAppContents({ name, sources }: Bundle): void {
  for (const { pattern, expectedNames } of APP_CONTENTS) {
    const actualNames = sources
      .filter((source) => pattern.test(source))
      .map((source) => path.basename(source))
      .sort();
    const message = `${name} has [${actualNames}] for ${pattern}, expected [${expectedNames}]`;
    assert.deepEqual(actualNames, expectedNames, message);
  }
  console.log(`${name}: only the expected fonts, icon sets and date locales`);
}

function checkAppBundles(outputDirectory: string): void {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArguments = process.arch === 'x64' ? [] : ['--no-bytecode'];
  const exportArguments = ['--source-maps', '--output-dir', outputDirectory, ...bytecodeArguments];
  runCommand('npx', ['expo', 'export', '-p', 'ios', '-p', 'android', ...exportArguments]);
  const bundles = readBundles(outputDirectory);
  assert.equal(bundles.length, 2, `Expected 2 app source maps, found ${bundles.length}`);
  bundles.forEach(checkProjectSources);
  bundles.forEach(checkAppContents);
}

function checkServerBundles(): void {
  runCommand('npm', ['run', 'build']);
  const bundles = readBundles(path.join(PROJECT_ROOT, 'server', 'dist'));
  assert.ok(
    bundles.some(({ name }) => name === 'main.js.map'),
    'server/dist has no main.js.map',
  );
  bundles.forEach(checkProjectSources);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'foyer-bundles-'));
try {
  checkAppBundles(outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
checkServerBundles();
