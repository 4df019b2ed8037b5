import { parsePack, splitTrailingPack } from '../../parsing/packs';
import { createParsedLine } from '../../parsing/parsedBill';
import { readAmountPaise, readExpiry } from './cellValues';
import { getItemCell, listItemCells } from './itemCells';

const findLabelledCell = (item, field) =>
  item.rows.flatMap(row => row.labelledCells).find(cell => cell.field === field);

/** Returns the cells from which each text field of `item`, and its MRP, is read. */
export const collectTextCells = (item, roles) => {
  const listCells = field => {
    const cells = listItemCells(item, roles[field]);
    return cells.length > 0 ? cells : [findLabelledCell(item, field)].filter(Boolean);
  };
  // `New MRP` is blank or zero where the price has not changed.
  const mrpCell = roles.mrps
    .map(column => getItemCell(item, column))
    .find(cell => cell && readAmountPaise(cell.text) !== 0);
  return {
    ...Object.fromEntries(
      ['name', 'manufacturer', 'pack', 'hsn', 'batchNo', 'expiry'].map(field => [
        field,
        listCells(field),
      ])
    ),
    mrpPaise: [mrpCell ?? findLabelledCell(item, 'mrp')].filter(Boolean),
  };
};

const joinCells = (cells, separator = ' ') => cells.map(cell => cell.text).join(separator) || null;

const trimNoiseCharacters = text =>
  text?.replace(/^[\s*#'"‘’“”:;,.!]+|[\s*#"‘“”:;,!]+$|\.{2,}$/g, '') || null;

/** Under `Mfg/Exp` an item has two dates; the later is the expiry. */
const readLatestExpiry = cells =>
  cells
    .map(cell => readExpiry(cell.text))
    .filter(Boolean)
    .sort()
    .pop() ?? readExpiry(joinCells(cells, '') ?? '');

/** Returns a ParsedLine with the fields that `collectTextCells` covers. */
export const readLineTexts = cells => {
  const name = trimNoiseCharacters(joinCells(cells.name));
  const pack = joinCells(cells.pack) ?? (name && splitTrailingPack(name).pack);
  return createParsedLine({
    name,
    manufacturer: trimNoiseCharacters(joinCells(cells.manufacturer)),
    pack,
    unitsPerPack: parsePack(pack, name ?? '')?.unitsPerPack ?? null,
    hsn: /\d{4,8}/.exec(joinCells(cells.hsn))?.[0] ?? null,
    batchNo: trimNoiseCharacters(joinCells(cells.batchNo, '')?.replace(/\s*\/$/, '')),
    expiry: readLatestExpiry(cells.expiry),
    mrpPaise: readAmountPaise(cells.mrpPaise[0]?.text ?? ''),
  });
};
