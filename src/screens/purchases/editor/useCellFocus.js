import { useState } from 'react';

const createCellFocus = () => {
  const inputsByKey = new Map();
  let pendingKey = null;
  return {
    /** The body of a ref callback: `input` is null when the cell unmounts. */
    registerCell: (lineId, field, input) => {
      const key = `${lineId}:${field}`;
      if (input === null) {
        inputsByKey.delete(key);
        return;
      }
      inputsByKey.set(key, input);
      if (key === pendingKey) {
        pendingKey = null;
        input.focus();
      }
    },
    /** A cell that the list has not rendered yet takes the focus when it mounts. */
    focusCell: (lineId, field) => {
      const key = `${lineId}:${field}`;
      pendingKey = inputsByKey.has(key) ? null : key;
      inputsByKey.get(key)?.focus();
    },
  };
};

/** Lets any cell of the editor pass the focus to any other. */
export const useCellFocus = () => useState(createCellFocus)[0];
