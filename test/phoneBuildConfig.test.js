import fs from 'node:fs';
import path from 'node:path';

import { transformSync } from '@babel/core';

const PROJECT_ROOT = path.resolve(__dirname, '..');

const transformForPhone = (envName, apiUrl) => {
  jest.replaceProperty(process, 'env', { ...process.env, DAWABAHI_API_URL: apiUrl });
  return transformSync('module.exports = process.env.DAWABAHI_API_URL;', {
    filename: path.join(PROJECT_ROOT, 'index.js'),
    caller: { name: 'metro' },
    envName,
  }).code;
};

afterEach(() => jest.restoreAllMocks());

test('a release bundle inlines an HTTPS address', () => {
  expect(transformForPhone('production', 'https://api.example.com')).toContain(
    '"https://api.example.com"'
  );
});

test.each([undefined, '', 'http://api.example.com'])('a release bundle rejects %p', apiUrl => {
  expect(() => transformForPhone('production', apiUrl)).toThrow('DAWABAHI_API_URL');
});

test('a debug bundle accepts an HTTP address', () => {
  expect(transformForPhone('development', 'http://localhost:8000')).toContain('localhost:8000');
});

test('Info.plist registers exactly the fonts in assets/fonts', () => {
  const plist = fs.readFileSync(path.join(PROJECT_ROOT, 'ios/DawaBahi/Info.plist'), 'utf8');
  const fileNames = fs.readdirSync(path.join(PROJECT_ROOT, 'assets/fonts'));
  expect(plist.match(/(?<=>fonts\/)[^<]+/g).sort()).toEqual(
    fileNames.filter(fileName => fileName.endsWith('.ttf')).sort()
  );
});
