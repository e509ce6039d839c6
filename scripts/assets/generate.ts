// Writes src/generated/ from content/. Metro, Jest and the type check run it first.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { readBank } from '../bank/read-bank';
import { bankModules } from './bank-modules';
import { fontFiles } from './fonts';
import { slimZod } from './slim-zod';

const FOLDER = 'src/generated';

async function generate(): Promise<void> {
  const bank = readBank();
  mkdirSync(FOLDER, { recursive: true });
  const files = { ...bankModules(bank), ...(await fontFiles(bank)), 'slim-zod.js': slimZod() };
  for (const [name, content] of Object.entries(files)) {
    const file = `${FOLDER}/${name}`;
    // An untouched file keeps its place in Metro's cache.
    if (!existsSync(file) || !readFileSync(file).equals(Buffer.from(content))) writeFileSync(file, content);
  }
}

void generate();
