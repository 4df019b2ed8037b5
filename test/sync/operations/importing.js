import { importTestFile, joinLines } from '../../support/importFiles';

// Few items and customers, so that devices often import the same ones with other figures.
const importStock = ({ context, random }) => {
  const createRow = () =>
    `Imported ${random.getInteger(1, 6)} 10 S,I${random.getInteger(1, 3)},12/99,${random.getInteger(1, 9)},112,12`;
  return importTestFile(
    context,
    'stock',
    joinLines('Item,Batch,Exp,Qty,MRP,GST', createRow(), createRow())
  );
};

const importCustomers = ({ context, random }) =>
  importTestFile(
    context,
    'customers',
    `Name,Dues\nImported ${random.getInteger(1, 8)},${random.pickItem([0, 150, 300])}`
  );

export const operations = [
  { run: importStock, weight: 2, isOwnerOnly: true },
  { run: importCustomers, weight: 1, isOwnerOnly: true },
];
