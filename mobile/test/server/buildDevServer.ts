import { execFileSync } from 'node:child_process';
import path from 'node:path';

const repositoryDirectory = path.resolve(__dirname, '../../..');

export const devServerBinary = path.join(repositoryDirectory, 'node_modules/.cache/alcove/dev-server');

/** The global setup of Jest and Playwright. Go skips the work when the binary is up to date. */
export default function buildDevServer(): void {
  execFileSync('go', ['build', '-buildvcs=false', '-o', devServerBinary, './dev'], {
    cwd: path.join(repositoryDirectory, 'server'),
    stdio: 'inherit',
  });
}
