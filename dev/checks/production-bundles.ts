/** Builds the iOS, Android and server bundles and fails if one holds anything from dev/ or tests/. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT } from '@/dev/backend/project-root';

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { cwd: PROJECT_ROOT, stdio: 'inherit' });
}

function listSourceMaps(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => path.join(directory, fileName));
}

function checkSourceMap(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  const forbiddenSources = projectSources.filter((source) => /(^|\/)(dev|tests)\//.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapPath} contains ${forbiddenSources.join(', ')}`);
  }
  const name = sourceMapPath.split(path.sep).slice(-2).join('/');
  console.log(`${name}: ${projectSources.length} project files, none from dev/ or tests/`);
}

function checkBundles(directory: string, expectedBundleCount: number): void {
  const sourceMapPaths = listSourceMaps(directory);
  if (sourceMapPaths.length !== expectedBundleCount) {
    throw new Error(
      `Expected ${expectedBundleCount} source maps in ${directory}, found ${sourceMapPaths.length}`,
    );
  }
  sourceMapPaths.forEach(checkSourceMap);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'foyer-bundles-'));
try {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArguments = process.arch === 'x64' ? [] : ['--no-bytecode'];
  const exportArguments = ['--source-maps', '--output-dir', outputDirectory, ...bytecodeArguments];
  runCommand('npx', ['expo', 'export', '-p', 'ios', '-p', 'android', ...exportArguments]);
  checkBundles(outputDirectory, 2);
} finally {
  rmSync(outputDirectory, { recursive: true });
}

runCommand('npm', ['run', 'build']);
checkBundles(path.join(PROJECT_ROOT, 'server', 'dist'), 2);
