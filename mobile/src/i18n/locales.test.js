import { findInSources } from '../../test/sources';
import { i18n, LANGUAGES } from '.';

const flatten = (node, path) =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, path ? `${path}.${key}` : key));

/** Each key, with the values that its sentence fills in. A singular may spell its count out. */
const outline = (language) =>
  Object.fromEntries(
    flatten(i18n.getDataByLanguage(language)).map(([key, sentence]) => [
      key,
      [...new Set(sentence.match(/{{(?!count\b)\w+/g))].sort(),
    ]),
  );

test.each(LANGUAGES.slice(1))('$name has every English key, with the same values filled in', ({ code }) => {
  expect(outline(code)).toEqual(outline('en'));
});

test('every key that the source names exists', () => {
  const keys = findInSources(/\bt\(\s*'([\w.-]+)'/g);
  expect(keys.length).toBeGreaterThan(100);
  expect(keys.filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

// i18next looks up a group's members without their file's name, so a group named like another file finds nothing.
test('no group that is read whole is named like a file', () => {
  const groups = findInSources(/\bt\(\s*['`]\w+\.(\w+)[^'`]*['`], \{[^}]*returnObjects/g);
  expect(groups.length).toBeGreaterThan(10);
  expect(groups.filter((group) => i18n.hasResourceBundle('en', group))).toEqual([]);
});
