import { parsePack, splitTrailingPack } from './packs';

test.each([
  ["10'S", 10],
  ['15`S', 15],
  ['15 S', 15],
  ['6,S', 6],
  ['1X10', 10],
  ['10*15', 15],
  ['15TAB', 15],
  ['strip of 10 tablets', 10],
  ['60 ML', 1],
  ['1X30GM', 1],
  ['VIAL', 1],
])('parsePack counts %p as %p units', (text, expected) => {
  expect(parsePack(text).unitsPerPack).toBe(expected);
});

test.each(['', '500MG', '0', '30049079'])('parsePack rejects %p', text => {
  expect(parsePack(text)).toBeNull();
});

test('parsePack takes the loose unit from the name', () => {
  expect(parsePack("10'S", 'Omezin 20 Cap')).toEqual({
    unitsPerPack: 10,
    packUnit: 'strip',
    looseUnit: 'capsule',
  });
});

test('parsePack does not split a syrup into loose units', () => {
  expect(parsePack('1X100', 'COFRIL SYP')).toMatchObject({ unitsPerPack: 1, packUnit: 'bottle' });
});

test.each([
  ['AMLORIN 5 TABLET   15 S', { name: 'AMLORIN 5 TABLET', pack: '15 S' }],
  ['COFRIL SYRUP   100 ML', { name: 'COFRIL SYRUP', pack: '100 ML' }],
  ['PANTORIN 40 TAB', { name: 'PANTORIN 40 TAB', pack: null }],
])('splitTrailingPack splits %p', (text, expected) => {
  expect(splitTrailingPack(text)).toEqual(expected);
});
