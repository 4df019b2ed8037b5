import fs from 'node:fs';
import path from 'node:path';

import { englishResources } from './en';
import { hindiResources } from './hi';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const NAMESPACES = Object.keys(englishResources);

const QUALIFIED_KEY_PATTERN = new RegExp(`'((?:${NAMESPACES.join('|')}):[\\w.]+)'`, 'g');
const UNQUALIFIED_KEY_PATTERN = /\bt\(\s*'([\w.]+)'/g;
const NAMESPACE_PATTERN = /useTranslation\(\[?(?:'(\w+)')?/g;

const flattenMessages = (node, prefix) =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`)
  );

const getMessages = resources =>
  new Map(NAMESPACES.flatMap(namespace => flattenMessages(resources[namespace], `${namespace}:`)));

const englishMessages = getMessages(englishResources);
const hindiMessages = getMessages(hindiResources);

const findMatches = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

const isDefined = key => englishMessages.has(key) || englishMessages.has(`${key}_other`);

const findUndefinedKeys = source => {
  const fileNamespaces = findMatches(source, NAMESPACE_PATTERN).map(name => name ?? 'common');
  // A file that receives `t` as an argument may use any namespace.
  const namespaces = fileNamespaces.length > 0 ? fileNamespaces : NAMESPACES;
  return [
    ...findMatches(source, QUALIFIED_KEY_PATTERN).filter(key => !isDefined(key)),
    ...findMatches(source, UNQUALIFIED_KEY_PATTERN).filter(
      key => !namespaces.some(namespace => isDefined(`${namespace}:${key}`))
    ),
  ];
};

test.each([
  ['en', englishResources],
  ['hi', hindiResources],
])('every file in %s is a namespace', (language, resources) => {
  const fileNames = fs.readdirSync(path.join(__dirname, language));
  const expected = fileNames.filter(name => name.endsWith('.json')).map(name => name.slice(0, -5));
  expect(Object.keys(resources).sort()).toEqual(expected.sort());
});

test('every English key has a Hindi message', () => {
  expect([...englishMessages.keys()].filter(key => !hindiMessages.get(key))).toEqual([]);
});

test('every Hindi key has an English message', () => {
  expect([...hindiMessages.keys()].filter(key => !englishMessages.get(key))).toEqual([]);
});

test('a Hindi message uses only the placeholders of its English message', () => {
  const getPlaceholders = message => findMatches(message ?? '', /{{(\w+)/g);
  const mismatchedKeys = [...hindiMessages].filter(([key, message]) => {
    const expected = ['count', ...getPlaceholders(englishMessages.get(key))];
    return getPlaceholders(message).some(name => !expected.includes(name));
  });
  expect(mismatchedKeys).toEqual([]);
});

test('every literal key in the source is defined', () => {
  const undefinedKeys = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(file => file.endsWith('.js') && !file.endsWith('.test.js'))
    .flatMap(file =>
      findUndefinedKeys(fs.readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8')).map(
        key => `${file}: ${key}`
      )
    );
  expect(undefinedKeys).toEqual([]);
});
