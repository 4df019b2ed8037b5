import { useCallback, useRef, useState } from 'react';

import { useItemEntry } from './useItemEntry';

/**
 * The state of New Bill's search. `selectMedicine` and `clearSearch` are stable, so a keystroke
 * renders only the components that take `searchText`.
 */
export const useItemSearch = () => {
  const { addMedicine, addEnteredText } = useItemEntry();
  const [text, setText] = useState('');
  const textRef = useRef('');
  const inputRef = useRef(null);

  const changeText = useCallback(newText => {
    textRef.current = newText;
    setText(newText);
  }, []);
  const clearSearch = useCallback(() => changeText(''), [changeText]);

  const selectMedicine = useCallback(
    medicine => {
      const searchText = textRef.current;
      clearSearch();
      if (searchText && medicine.quantity > 0) {
        inputRef.current.focus();
      }
      addMedicine(medicine, searchText);
    },
    [addMedicine, clearSearch]
  );

  // The field clears at once, because a keyboard scanner may already be typing the next code.
  const submitText = async () => {
    const enteredText = textRef.current.trim();
    if (enteredText) {
      clearSearch();
      if (!(await addEnteredText(enteredText)) && !textRef.current) {
        changeText(enteredText);
      }
    }
  };

  return {
    searchText: text.trim(),
    inputProps: {
      ref: inputRef,
      value: text,
      onChangeText: changeText,
      onSubmitEditing: submitText,
    },
    selectMedicine,
    clearSearch,
  };
};
