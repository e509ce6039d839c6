import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const onPath: string[] = String(process.env.PATH)
  .split(path.delimiter)
  .map((folder) => path.join(folder, 'chromium'));

/** CHROMIUM_PATH, or `chromium` on the PATH, or else the browser that Playwright installed. */
export const CHROMIUM: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file)),
};
