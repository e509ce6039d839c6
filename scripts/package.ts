// Packs dist/ into release/, under one folder.
import { mkdirSync } from 'node:fs';

import { create } from 'tar';

import { name, version } from '../package.json';

const file = `release/${name}-${version}.tar.gz`;
mkdirSync('release', { recursive: true });
create({ file, cwd: 'dist', prefix: name, gzip: true, portable: true, sync: true }, ['.']);
console.info(file);
