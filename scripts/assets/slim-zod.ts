import { readFileSync, readdirSync } from 'node:fs';

import { buildSync } from 'esbuild';

/** The parts of zod/mini that the app calls. Metro would bundle all of it, a third of Home's script. */
export function slimZod(): string {
  const source = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file) && !file.startsWith('generated'))
    .map((file) => readFileSync(`src/${file}`, 'utf8'))
    .join('\n');
  const names = new Set([...source.matchAll(/\bz\s*\.(\w+)\(/g)].map(([, name]) => name));
  const contents = `export { ${[...names].sort().join(', ')} } from 'zod/mini';`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: '.' },
    bundle: true,
    format: 'esm',
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}
