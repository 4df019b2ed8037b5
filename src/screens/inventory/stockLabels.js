import { GST_RATES } from '../../domain/gst';
import { SCHEDULES } from '../../domain/medicines';
import { formatExpiry, formatQuantity, i18n } from '../../localization';

export const GST_OPTIONS = GST_RATES.map(rate => ({ value: rate, label: `${rate}%` }));

export const listScheduleOptions = () =>
  SCHEDULES.map(value => ({
    value,
    label: value === 'none' ? i18n.t('common:labels.none') : value,
  }));

export const listUnitOptions = units =>
  units.map(value => ({ value, label: i18n.t(`common:unitNames.${value}`) }));

/** Returns the units in which `batch` is counted: its own pack size, and the medicine's names. */
export const getBatchUnits = (medicine, batch) => ({
  packUnit: medicine.packUnit,
  looseUnit: medicine.looseUnit,
  unitsPerPack: batch.unitsPerPack,
});

export const formatStock = (quantity, units) =>
  quantity === 0 ? '0' : formatQuantity(quantity, units);

export const formatBatchTitle = ({ batchNo }) =>
  batchNo ? i18n.t('inventory:batch.title', { batchNo }) : i18n.t('inventory:batch.untitled');

/** Returns a stored code as it is printed under an EAN-13 symbol. */
export const formatBarcode = code => code.replace(/^0(\d{13})$/, '$1');

const createExpiringTag = expiry => ({
  tone: 'danger',
  icon: 'calendar-clock-outline',
  label: i18n.t('inventory:tags.expires', { month: formatExpiry(expiry) }),
});

const createExpiredTag = label => ({ tone: 'danger', icon: 'cancel', label });

/** Returns the tag of a batch in stock, if it has expired or expires by `alertDate`. */
export const getBatchTag = (batch, alertDate) => {
  if (batch.isExpired) {
    return createExpiredTag(i18n.t('inventory:tags.expired'));
  }
  return batch.expiry !== null && batch.expiry <= alertDate
    ? createExpiringTag(batch.expiry)
    : null;
};

/** Returns the tags that apply to `medicine`, keyed by inventory filter, most urgent first. */
export const getMedicineTags = (medicine, alertDate) => {
  const { archivedAt, expiredQuantity, expiry, isLowStock, quantity } = medicine;
  const tags = {
    archived: archivedAt !== null && { label: i18n.t('common:labels.archived') },
    expired:
      expiredQuantity > 0 &&
      createExpiredTag(
        i18n.t('inventory:tags.expiredQuantity', {
          quantity: formatQuantity(expiredQuantity, medicine),
        })
      ),
    low: isLowStock && {
      tone: 'warning',
      icon: 'trending-down',
      label: i18n.t(quantity > 0 ? 'inventory:tags.lowStock' : 'inventory:tags.outOfStock'),
    },
    expiring: quantity > 0 && expiry !== null && expiry <= alertDate && createExpiringTag(expiry),
  };
  return Object.fromEntries(Object.entries(tags).filter(([, tag]) => tag));
};
