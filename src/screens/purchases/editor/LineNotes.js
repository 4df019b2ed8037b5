import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBusinessDate } from '../../../domain/dates';
import { formatQuantity } from '../../../localization';
import { acceptWarnings, changeCells, editMedicine, getWarningId } from '../../../purchasing/draft';
import { createAttachmentWarning } from '../../../purchasing/lineReview';
import { colors, radius, sizes, spacing } from '../../../theme';
import { AppIcon, AppText, Inline, Touchable } from '../../../widgets';

const MAX_EXPLAINED_ERROR_COUNT = 3;

const ICON_BY_TONE = {
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  success: 'link-variant',
};

const Note = ({ tone, message, actions = [], itemName, onChange }) => (
  <View>
    <Inline align="flex-start" gap="xs">
      <AppIcon name={ICON_BY_TONE[tone]} size={18} color={tone} />
      <AppText variant="small" color={tone} style={styles.message}>
        {message}
      </AppText>
    </Inline>
    {actions.length > 0 && (
      <Inline isWrapping style={styles.actions}>
        {actions.map(({ label, transform }) => (
          <Touchable
            key={label}
            label={`${label}, ${itemName}`}
            onPress={() => onChange(transform)}
            style={styles.action}
          >
            <AppText variant="smallStrong" color="primary" style={styles.actionLabel}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </Inline>
    )}
  </View>
);

const listWarningActions = (warning, t) => {
  const { suggestedQuantity: packCount, gstRate, medicineGstRate } = warning.values;
  const acceptWarning = line => acceptWarnings(line, [warning]);
  if (warning.key === 'purchases:warnings.gstDiffers') {
    return [
      {
        label: t('notes.sellAt', { gstRate }),
        transform: line => editMedicine(line, { gstRate }),
      },
      { label: t('notes.keepRate', { gstRate: medicineGstRate }), transform: acceptWarning },
    ];
  }
  const suggestion = {
    label: t('notes.useQuantity', { packCount }),
    transform: line => changeCells(line, { packCount }),
  };
  return [
    ...(packCount ? [suggestion] : []),
    { label: t('notes.accept'), transform: acceptWarning },
  ];
};

/** Many errors on one line, as on a line left blank, are named in one note. */
const describeErrors = (errors, t) => {
  const fields = errors.flatMap(error => error.fields);
  if (errors.length <= MAX_EXPLAINED_ERROR_COUNT || fields.includes('medicine')) {
    return errors.map(error => ({ fields: error.fields, message: t(error.key) }));
  }
  const labels = fields.map(field => t(`cells.${field}`)).join(', ');
  return [{ fields, message: t('notes.fillIn', { labels }) }];
};

const describeOffer = (batch, t) => ({
  tone: 'warning',
  message: t('purchases:warnings.attach', {
    quantity: formatQuantity(batch.enteredQuantity, batch),
    date: getBusinessDate(batch.createdAt),
  }),
  actions: [
    { label: t('notes.attach'), transform: line => ({ ...line, attachedBatchId: batch.id }) },
    {
      label: t('notes.separate'),
      transform: line => acceptWarnings(line, [createAttachmentWarning(batch)]),
    },
  ],
});

/** Says why each marked cell of a line is marked. `onChange(transform)` applies an answer. */
export const LineNotes = ({ line, errors, warnings, offer, onChange }) => {
  const { t } = useTranslation('purchases');
  const noteProps = { itemName: line.medicine.name ?? t('editor.unnamedItem'), onChange };
  const noExpiryAction = {
    label: t('notes.noExpiry'),
    transform: current =>
      editMedicine(changeCells(current, { expiry: null }), { hasExpiry: false }),
  };
  const detachAction = {
    label: t('common:actions.undo'),
    transform: current => ({ ...current, attachedBatchId: null }),
  };
  return (
    <>
      {describeErrors(errors, t).map(({ message, fields }) => (
        <Note
          key={message}
          tone="danger"
          message={message}
          actions={fields.includes('expiry') ? [noExpiryAction] : []}
          {...noteProps}
        />
      ))}
      {warnings.map(warning => (
        <Note
          key={getWarningId(warning)}
          tone="warning"
          message={t(warning.key, warning.values)}
          actions={listWarningActions(warning, t)}
          {...noteProps}
        />
      ))}
      {offer && <Note {...describeOffer(offer, t)} {...noteProps} />}
      {line.attachedBatchId && (
        <Note
          tone="success"
          message={t('notes.attached')}
          actions={[detachAction]}
          {...noteProps}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  message: { flex: 1 },
  actions: { paddingLeft: 18 + spacing.xs, rowGap: 0 },
  action: { justifyContent: 'center', minHeight: sizes.minimumTouchTarget },
  actionLabel: {
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
});
