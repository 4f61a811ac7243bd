import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

const SOURCE = join(__dirname, '../..');
const NAMED = /(?:\b(?:icon|activeIcon)(?:=|: )|<Icon\s+name=)['"]([^'"]+)['"]/g;

test('every icon that the source names is in the font', () => {
  const names = readdirSync(SOURCE, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .flatMap((file) => [...readFileSync(join(SOURCE, file), 'utf8').matchAll(NAMED)].map(([, name]) => name));
  expect(names).toContain('arrow-left');
  expect(names.filter((name) => !(name in MaterialCommunityIcons.glyphMap))).toEqual([]);
});
