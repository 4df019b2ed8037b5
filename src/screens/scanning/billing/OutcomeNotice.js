import { useTranslation } from 'react-i18next';

import { formatQuantity, getErrorMessage, joinDetails } from '../../../localization';
import { Banner } from '../../../widgets';
import { describeBatch } from '../../shared/batchText';

/** What became of the last scan, with the next step where there is one. */
export const OutcomeNotice = ({ outcome, onLink, onAddStock }) => {
  const { t } = useTranslation('scanning');
  const { type, line, error, medicine, scan } = outcome;
  if (type === 'added') {
    return (
      <Banner
        tone="success"
        icon="check-circle-outline"
        title={line.name}
        message={joinDetails(
          t('sale.inBill', { quantity: formatQuantity(line.quantity, line) }),
          describeBatch(line, t)
        )}
      />
    );
  }
  if (type === 'unknown') {
    return (
      <Banner
        icon="barcode-off"
        title={t('sale.unknownTitle')}
        message={t('sale.unknownMessage')}
        actionLabel={t('sale.link')}
        onAction={() => onLink(scan)}
      />
    );
  }
  const stockAction = error.code === 'billing:errors.outOfStock' && {
    actionLabel: t('sale.addStock'),
    onAction: () => onAddStock({ ...scan, medicineId: medicine.id }),
  };
  return (
    <Banner
      tone="danger"
      title={t('sale.refused')}
      message={getErrorMessage(error)}
      {...stockAction}
    />
  );
};
