import path from 'node:path';

import { generateSW } from 'workbox-build';

export async function writeServiceWorker(site: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: site,
    globPatterns: ['**/*'],
    globIgnores: ['sw.js', 'metadata.json'],
    // The default would leave out the bank.
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    ignoreURLParametersMatching: [/.*/],
    swDest: path.join(site, 'sw.js'),
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
