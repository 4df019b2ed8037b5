import { CELLS, readCellText } from './cells';

const readText = (field, text) =>
  readCellText(
    CELLS.find(cell => cell.field === field),
    text
  );

test.each([
  ['packCount', '10 + 1', { packCount: 10, freePackCount: 1 }],
  ['packCount', '2.750+.250', { packCount: 2.75, freePackCount: 0.25 }],
  ['ratePaise', '1,234.5', { ratePaise: 123450 }],
  ['batchNo', ' ab 12 ', { batchNo: 'AB 12' }],
  ['freePackCount', '', { freePackCount: null }],
])('%s reads %j', (field, text, expected) => {
  expect(readText(field, text)).toEqual([expected]);
});

test('invalid text is kept beside a blank value', () => {
  expect(readText('ratePaise', '12,50')).toEqual([{ ratePaise: null }, { ratePaise: '12,50' }]);
});
