import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createPrefilledLine } from '../../../database/purchaseDrafts';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { chooseMedicine } from '../../../purchasing/draft';
import { useToast } from '../../../widgets';

import { CELLS } from './cells';

const FIRST_FIELD = CELLS[0].field;

/**
 * Returns the stable `handlers` of the line cards, and `pickerProps` for the medicine picker, which
 * is null while the picker is closed.
 */
export const useLineHandlers = ({ lines, actions, cellFocus, onLineAdded }) => {
  const { t } = useTranslation('purchases');
  const { database } = useStoreContext();
  const { showToast } = useToast();
  // `line` is the line whose medicine is being changed, or null for a new line.
  const [picker, setPicker] = useState(null);
  const linesRef = useRef(lines);
  useLayoutEffect(() => {
    linesRef.current = lines;
  });

  const handlers = useMemo(() => {
    const getIndex = lineId => linesRef.current.findIndex(({ id }) => id === lineId);
    const addLine = () => setPicker({ line: null });
    return {
      addLine,
      updateLine: actions.updateLine,
      chooseMedicine: line => setPicker({ line }),
      leaveLine: lineId => {
        const nextLine = linesRef.current[getIndex(lineId) + 1];
        return nextLine ? cellFocus.focusCell(nextLine.id, FIRST_FIELD) : addLine();
      },
      removeLine: line => {
        const index = getIndex(line.id);
        actions.updateLines(current => current.filter(({ id }) => id !== line.id));
        showToast(t('editor.removed', { name: line.medicine.name ?? t('editor.unnamedItem') }), {
          onUndo: () =>
            actions.updateLines(current => [
              ...current.slice(0, index),
              line,
              ...current.slice(index),
            ]),
        });
      },
    };
  }, [actions, cellFocus, showToast, t]);

  const [selectMedicine] = useAsyncAction(async medicine => {
    if (picker.line) {
      actions.updateLine(picker.line.id, line => chooseMedicine(line, medicine));
    } else {
      const line = await createPrefilledLine(database, medicine);
      cellFocus.focusCell(line.id, FIRST_FIELD);
      actions.updateLines(current => [...current, line]);
      onLineAdded();
    }
    setPicker(null);
  });

  const printed = picker?.line?.printed;
  const pickerProps = picker && {
    initialQuery: picker.line?.medicine.id === null ? picker.line.medicine.name : printed?.name,
    onSelect: selectMedicine,
    onCreate: name => selectMedicine({ ...printed?.medicine, name }),
    onClose: () => setPicker(null),
  };
  return { handlers, pickerProps };
};
