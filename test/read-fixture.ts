import { readFileSync } from 'node:fs';

export function readFixture(path: string) {
  return readFileSync(`test/fixtures/${path}`, 'utf8');
}
