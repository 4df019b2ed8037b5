import { matchPack } from './matchPack';

const MEDICINES = [
  { id: 'm650', name: 'Feveron 650 Tablet', unitsPerPack: 15 },
  { id: 'm500', name: 'Feveron 500 Tablet', unitsPerPack: 10 },
];
const BATCH = {
  medicineId: 'm650',
  batchNo: 'FV2017',
  expiry: '2028-02-29',
  mrpPaise: 3360,
  unitsPerPack: 15,
};
const UNREAD_PACK = {
  name: null,
  nameCandidates: [],
  batchNo: null,
  expiry: null,
  mrpPaise: null,
  unitsPerPack: null,
  lowConfidenceFields: [],
};

const matchFields = (fields, linkedMedicine = null) =>
  matchPack(
    { ...UNREAD_PACK, ...fields },
    { linkedMedicine, medicines: MEDICINES, batches: [BATCH] }
  );

test('a misread name finds its medicine', () => {
  expect(matchFields({ nameCandidates: ['FEVER0N 65O'] })).toMatchObject({
    medicineId: 'm650',
    name: 'Feveron 650 Tablet',
  });
});

test('a name without its strength matches nothing', () => {
  expect(matchFields({ nameCandidates: ['Feveron'] }).medicineId).toBeNull();
});

test('a misspelt brand that no batch confirms is flagged', () => {
  expect(matchFields({ nameCandidates: ['Feverin 650'] }).lowConfidenceFields).toEqual(['name']);
});

test('a cut strip is identified by its batch number and expiry', () => {
  expect(
    matchFields({ batchNo: 'FV2OI7', expiry: '2028-02-29', lowConfidenceFields: ['batchNo'] })
  ).toMatchObject({
    medicineId: 'm650',
    batchNo: 'FV2017',
    mrpPaise: 3360,
    lowConfidenceFields: [],
  });
});

test('a batch number alone does not identify a medicine', () => {
  expect(matchFields({ batchNo: 'FV2017', expiry: '2029-05-31' }).medicineId).toBeNull();
});

test('a linked code decides the medicine', () => {
  expect(matchFields({ nameCandidates: ['Feveron 650'] }, MEDICINES[1]).medicineId).toBe('m500');
});
