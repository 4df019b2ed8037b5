import { useState } from 'react';

import { countReturnableUnits } from '../../domain/saleReturn';

const UNCHOSEN_ITEM = { quantity: 0, isRestocked: true };

/**
 * Holds one `ReturnItem` for each of the merged `lines`. A quantity shrinks when a return from
 * another device syncs in and leaves fewer units.
 */
export const useReturnItems = lines => {
  const [choicesByPosition, setChoicesByPosition] = useState({});

  const items = lines.map(line => {
    const { quantity, isRestocked } = { ...UNCHOSEN_ITEM, ...choicesByPosition[line.position] };
    return {
      position: line.position,
      quantity: Math.min(quantity, countReturnableUnits(line)),
      isRestocked,
    };
  });

  const changeItem = (position, fields) =>
    setChoicesByPosition(choices => ({
      ...choices,
      [position]: { ...choices[position], ...fields },
    }));

  const isWholeBill = lines.every(
    (line, index) => items[index].quantity === countReturnableUnits(line)
  );
  const toggleWholeBill = () =>
    lines.forEach(line => changeItem(line.position, { quantity: isWholeBill ? 0 : line.quantity }));

  return { items, changeItem, isWholeBill, toggleWholeBill };
};
