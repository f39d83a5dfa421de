const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const BUNDLE_CODES = ['2607C', '2608C07', '2604A08'];
const DATABASE_NAME = 'tierline_sample_bundles';
const LISTEN_ADDRESS = '127.0.0.1:8182';
const MAX_ATTEMPT_COUNT = 100;

async function fetchBundleText(code) {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const response = await fetch(`http://${LISTEN_ADDRESS}/offer-bundles/${code}`).catch(
      () => null,
    );
    if (response?.ok) {
      return response.text();
    }
    await sleep(200);
  }
  throw new Error(`The server at ${LISTEN_ADDRESS} did not serve bundle ${code}.`);
}

/** Jest's global setup: imports the real PDFs with the real server, and saves the bundles that it serves. */
module.exports = async function exportSampleBundles() {
  const samplesDirectory = process.env.OFFER_SAMPLES_DIRECTORY;
  if (!samplesDirectory) {
    return;
  }
  const outputDirectory = path.resolve('.cache/samples');
  const binaryPath = path.join(outputDirectory, 'tierline');
  const adminUrl = process.env.TEST_DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';
  const env = {
    ...process.env,
    DATABASE_URL: Object.assign(new URL(adminUrl), { pathname: DATABASE_NAME }).href,
    STORAGE_DIRECTORY: path.join(outputDirectory, 'files'),
    LISTEN_ADDRESS,
  };

  mkdirSync(outputDirectory, { recursive: true });
  execFileSync('go', ['-C', 'server', 'build', '-o', binaryPath, './cmd/tierline']);
  execFileSync(
    'psql',
    [
      '-c',
      `DROP DATABASE IF EXISTS ${DATABASE_NAME}`,
      '-c',
      `CREATE DATABASE ${DATABASE_NAME}`,
      adminUrl,
    ],
    { stdio: 'pipe' },
  );
  execFileSync(binaryPath, ['migrate'], { env, stdio: 'pipe' });
  execFileSync(binaryPath, ['import', path.join(samplesDirectory, 'pdf')], { env, stdio: 'pipe' });

  const server = spawn(binaryPath, ['serve'], { env, stdio: 'ignore' });
  const exit = once(server, 'exit');
  try {
    for (const code of BUNDLE_CODES) {
      writeFileSync(path.join(outputDirectory, `${code}.json`), await fetchBundleText(code));
    }
  } finally {
    server.kill();
    await exit;
  }
  process.env.SAMPLE_BUNDLE_DIRECTORY = outputDirectory;
};
