import { isBlankCell } from './cellValues';

/** Returns the non-blank cells of `column` in `item`, from the top row down. */
export const listItemCells = (item, column) =>
  item.rows.flatMap(row =>
    row.cells
      .filter(cell => cell.column === column && !isBlankCell(cell.text))
      .map(cell => ({ ...cell, row }))
  );

/** Returns the one cell that holds a figure of `item`, preferring the item's anchor row. */
export const getItemCell = (item, column) => {
  const cells = listItemCells(item, column);
  return cells.find(cell => cell.row === item.anchorRow) ?? cells[0];
};

/** Returns the text of `getItemCell`, or '' if the cell is blank. */
export const getItemText = (item, column) => getItemCell(item, column)?.text ?? '';

/** Returns the non-blank texts of `column` over all `items`. */
export const listColumnTexts = (items, column) =>
  items.map(item => getItemText(item, column)).filter(Boolean);
