import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// Exports the production bundles, and fails if one is too large or holds development code.

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTE_COUNT = 5_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|benchmarks)\/|^\/?src\/.*\.test\.tsx?$/;

/** Returns the path of each platform's exported file with `extension`. */
function exportBundles(outputDirectory: string, extension: string, flags: string[]): string[] {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', '--output-dir', outputDirectory, ...platformFlags, ...flags],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { TIERLINE_API_URL: 'https://tierline.example', ...process.env },
    },
  );
  return PLATFORMS.map((platform) => {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
    if (!fileName) {
      throw new Error(`${directory} has no ${extension} file.`);
    }
    return path.join(directory, fileName);
  });
}

function listSizeProblems(bytecodePath: string): string[] {
  const { size } = statSync(bytecodePath);
  console.log(`${bytecodePath}: ${(size / 1e6).toFixed(2)} MB`);
  return size > MAX_BYTECODE_BYTE_COUNT
    ? [`${bytecodePath} has ${size} bytes; the limit is ${MAX_BYTECODE_BYTE_COUNT}.`]
    : [];
}

function listSourceProblems(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    return [`${sourceMapPath} does not list src/App.tsx, so its paths cannot be checked.`];
  }
  return sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `${sourceMapPath} lists ${source}.`);
}

// Two exports, because a source map takes the debug information out of the bytecode and shrinks it.
const problems = [
  ...exportBundles('dist/bytecode', '.hbc', []).flatMap(listSizeProblems),
  ...exportBundles('dist/sources', '.map', ['--source-maps']).flatMap(listSourceProblems),
];
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
