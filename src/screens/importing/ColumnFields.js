import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cleanCell, getColumnLetters } from '../../importing/cells';
import { FIELD_GROUPS, assignColumn } from '../../importing/fields';
import { listSampleRows } from '../../importing/layout';
import { joinDetails } from '../../localization';
import { colors, spacing } from '../../theme';
import { AppIcon, AppText, Card, ListRow, OptionSheet, Touchable } from '../../widgets';

const EXAMPLE_COUNT = 3;

/** Returns each column that has a header or a value, with its first few values. */
const describeColumns = ({ headers, ...table }, t) => {
  const sampleRows = listSampleRows(table);
  const columnCount = Math.max(headers.length, ...sampleRows.map(cells => cells.length));
  return Array.from({ length: columnCount }, (_, columnIndex) => {
    const texts = new Set(sampleRows.map(cells => cleanCell(cells[columnIndex])).filter(Boolean));
    return {
      value: columnIndex,
      label:
        headers[columnIndex] || t('columns.column', { letters: getColumnLetters(columnIndex) }),
      description: joinDetails(...[...texts].slice(0, EXAMPLE_COUNT)) || t('columns.blank'),
      isEmpty: !headers[columnIndex] && texts.size === 0,
    };
  }).filter(column => !column.isEmpty);
};

const FieldColumnRow = ({ label, column, isRequired, onPress }) => {
  const { t } = useTranslation('importing');
  const title = column?.label ?? t(isRequired ? 'columns.needed' : 'columns.none');
  const missingColor = isRequired ? 'danger' : 'secondaryText';
  return (
    <Touchable
      label={`${label}, ${title}`}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <AppText variant="small" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.column}>
        <AppText
          variant={column ? 'strong' : 'body'}
          color={column ? 'text' : missingColor}
          numberOfLines={1}
        >
          {title}
        </AppText>
        {column ? (
          <AppText variant="small" color="secondaryText" numberOfLines={1}>
            {column.description}
          </AppText>
        ) : null}
      </View>
      <AppIcon name="chevron-down" size={22} color="secondaryText" />
    </Touchable>
  );
};

/** Shows which column of the file fills each field, and lets the user choose another. */
export const ColumnFields = ({ layout, onChange }) => {
  const { t } = useTranslation('importing');
  const [openField, setOpenField] = useState(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const { fileKind, columnIndexes } = layout;
  const columns = useMemo(() => describeColumns(layout, t), [layout, t]);

  const { required, main, extra } = FIELD_GROUPS[fileKind];
  const hiddenFields = isExpanded ? [] : extra.filter(field => !(field in columnIndexes));
  const fields = [...required, ...main, ...extra].filter(field => !hiddenFields.includes(field));

  return (
    <>
      <Card isFlush>
        {fields.map(field => (
          <FieldColumnRow
            key={field}
            label={t(`fields.${field}`)}
            column={columns.find(column => column.value === columnIndexes[field])}
            isRequired={required.includes(field)}
            onPress={() => setOpenField(field)}
          />
        ))}
        {hiddenFields.length > 0 && (
          <ListRow
            isAction
            title={t('columns.more', { count: hiddenFields.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
      {openField && (
        <OptionSheet
          title={t(`fields.${openField}`)}
          options={[{ value: null, label: t('columns.none') }, ...columns]}
          value={columnIndexes[openField] ?? null}
          onSelect={columnIndex =>
            onChange({
              ...layout,
              columnIndexes: assignColumn(columnIndexes, openField, columnIndex),
            })
          }
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 54,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.panel },
  label: { width: '28%' },
  column: { flex: 1 },
});
