import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { calculateLineAmount } from '../../../domain/purchaseTotals';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { formatAmount } from '../../../localization';
import { normalizeMedicineName } from '../../../parsing/medicineNames';
import { changeCells } from '../../../purchasing/draft';
import { getPricing, listLineWarnings, listLineErrors } from '../../../purchasing/lineReview';
import { radius, sizes, spacing, tones } from '../../../theme';
import { AppIcon, AppText, Card, IconAction, Stack, Tag, Touchable } from '../../../widgets';

import { CELLS } from './cells';
import { FigureCell, LineCell } from './LineCell';
import { LineNotes } from './LineNotes';

// The share of a row's width that each column takes. A phone shows a line as two such rows.
const COLUMN_WEIGHTS = [1.35, 0.9, 0.8, 1.1, 1.2];

const LineTitle = ({ line, tone, onChoose, onRemove }) => {
  const { t } = useTranslation('purchases');
  const name = line.medicine.name ?? t('editor.unnamedItem');
  const printedName = line.printed?.name;
  const isRenamed =
    printedName && normalizeMedicineName(printedName) !== normalizeMedicineName(name);
  return (
    <View style={styles.titleRow}>
      <Touchable
        label={t('editor.changeItem', { name })}
        onPress={onChoose}
        style={[styles.title, tone && { backgroundColor: tones[tone].background }]}
      >
        <View style={styles.names}>
          <AppText variant="strong" numberOfLines={4}>
            {name}
          </AppText>
          {isRenamed ? (
            <AppText variant="caption" color="secondaryText" numberOfLines={1}>
              {t('editor.printedAs', { name: printedName })}
            </AppText>
          ) : null}
        </View>
        <AppIcon name="chevron-down" size={18} color="secondaryText" />
      </Touchable>
      <View style={styles.gap} />
      {line.medicine.id === null && <Tag label={t('editor.newItem')} style={styles.tag} />}
      <IconAction
        icon="trash-can-outline"
        color="secondaryText"
        label={t('editor.removeLine', { name })}
        onPress={onRemove}
      />
    </View>
  );
};

/** One line of a purchase. `handlers` and `cellFocus` are stable, so only a changed line renders. */
export const LineCard = memo(({ line, offer, today, hasAttempted, handlers, cellFocus }) => {
  const { t } = useTranslation('purchases');
  const isTablet = useIsTablet();
  const [typingField, setTypingField] = useState(null);

  // Half-typed text is not judged, and a typed line's blank cells are errors only after Confirm.
  const isSettled = ({ fields }) => !fields.includes(typingField);
  const isErrorVisible = ({ fields: [field] }) =>
    hasAttempted || line.printed || field in line.invalidTexts || line[field] !== null;
  const errors = listLineErrors(line).filter(isSettled).filter(isErrorVisible);
  const warnings = listLineWarnings(line, today).filter(isSettled);
  const getTone = field => {
    const isMarked = findings => findings.some(({ fields }) => fields.includes(field));
    if (isMarked(errors)) {
      return 'danger';
    }
    return isMarked(warnings) || (offer && field === 'batchNo') ? 'warning' : undefined;
  };

  const updateLine = transform => handlers.updateLine(line.id, transform);
  const getColumnStyle = index => ({ flexGrow: COLUMN_WEIGHTS[index % COLUMN_WEIGHTS.length] });
  const pricing = getPricing(line);
  const cells = [
    ...CELLS.map((cell, index) => (
      <LineCell
        key={cell.field}
        cell={cell}
        line={line}
        tone={getTone(cell.field)}
        cellFocus={cellFocus}
        onChangeCells={(...changes) => updateLine(current => changeCells(current, ...changes))}
        onTypingChange={isTyping => setTypingField(isTyping ? cell.field : null)}
        onSubmitEditing={() =>
          index + 1 < CELLS.length
            ? cellFocus.focusCell(line.id, CELLS[index + 1].field)
            : handlers.leaveLine(line.id)
        }
        style={getColumnStyle(index)}
      />
    )),
    <FigureCell
      key="amount"
      label={t('common:labels.amount')}
      text={pricing ? formatAmount(calculateLineAmount(pricing)) : '–'}
      tone={getTone('amountPaise')}
      style={getColumnStyle(CELLS.length)}
    />,
  ];
  const rowLength = isTablet ? cells.length : COLUMN_WEIGHTS.length;

  return (
    <Card style={styles.card}>
      <LineTitle
        line={line}
        tone={getTone('medicine')}
        onChoose={() => handlers.chooseMedicine(line)}
        onRemove={() => handlers.removeLine(line)}
      />
      <View style={styles.cells}>{cells.slice(0, rowLength)}</View>
      {!isTablet && <View style={styles.cells}>{cells.slice(rowLength)}</View>}
      <Stack gap="xs" style={styles.notes}>
        <LineNotes {...{ line, errors, warnings, offer }} onChange={updateLine} />
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: 10, paddingTop: 2, paddingBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.minimumTouchTarget,
    paddingHorizontal: 5,
    borderRadius: radius.tag,
  },
  names: { flexShrink: 1 },
  gap: { flexGrow: 1 },
  tag: { flexShrink: 0 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  notes: { paddingHorizontal: spacing.xs, paddingVertical: 2 },
});
