import { formatCount, formatPackCount, joinDetails } from '../../localization';

const TONE_BY_STATUS = {
  draft: 'neutral',
  sent: 'primary',
  received: 'success',
  cancelled: 'danger',
};

export const getStatusTag = (status, t) => ({
  label: t(`orders:statuses.${status}`),
  tone: TONE_BY_STATUS[status],
});

export const formatOrderedCount = ({ packCount, medicine }) =>
  medicine ? formatPackCount(packCount, medicine.packUnit) : formatCount(packCount);

const describeLine = (line, index, t) => {
  const { manufacturer, unitsPerPack } = line.medicine ?? {};
  const details = [
    manufacturer,
    unitsPerPack > 1 && t('orders:message.packSize', { count: unitsPerPack }),
  ].filter(Boolean);
  const name = details.length > 0 ? `${line.name} (${details.join(', ')})` : line.name;
  return `${index + 1}. ${name}: ${formatOrderedCount(line)}`;
};

/** Returns the message that places an order for `lines`, each with its `medicine`. */
export const createOrderMessage = (store, lines, t) =>
  [
    t('orders:message.heading', { storeName: store.name }),
    joinDetails(t('orders:message.licence', { drugLicence: store.drugLicence }), store.phone),
    '',
    ...lines.map((line, index) => describeLine(line, index, t)),
  ].join('\n');
