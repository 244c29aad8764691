import { execSync } from 'node:child_process';
import path from 'node:path';

/** The HTTP tests run the compiled server, as a deployment does. */
export default function buildServer(): void {
  execSync('npm run --silent build:server', {
    cwd: path.join(__dirname, '../../..'),
    stdio: 'inherit',
  });
}
