import path from 'node:path';

import { generateSW } from 'workbox-build';

export async function writeServiceWorker(site: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: site,
    globPatterns: ['**/*'],
    // The defaults leave out the bank, for its size, and the icon font, for being under node_modules.
    globIgnores: ['sw.js', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    ignoreURLParametersMatching: [/.*/],
    swDest: path.join(site, 'sw.js'),
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
