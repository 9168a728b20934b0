import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '..');

export function runExpo(projectDirectory: string, args: string[]): void {
  execFileSync('npx', ['expo', ...args], {
    cwd: projectDirectory,
    stdio: 'inherit',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://api.forecount.example',
    },
  });
}
