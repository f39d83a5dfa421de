import { execFileSync } from 'node:child_process';

export function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim()
  );
}
