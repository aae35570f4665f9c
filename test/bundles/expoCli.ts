import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { PROJECT } from '../folders';

export function runExpo(folder: string, ...args: string[]): void {
  // Under Jest's NODE_ENV, Babel would build for Jest instead of for a phone.
  const env = { ...process.env, NODE_ENV: 'production' as const, CI: '1' };
  execFileSync(process.execPath, [join(PROJECT, 'scripts', 'expo.js'), ...args], {
    cwd: folder,
    env,
    stdio: 'pipe',
  });
}
