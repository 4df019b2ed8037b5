import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useCartSelector } from '../../../hooks/useCart';
import { formatMoneyShort, formatPercent, joinDetails } from '../../../localization';
import { spacing } from '../../../theme';
import { Button, Inline } from '../../../widgets';
import { useOpenCartSheet } from './cartContext';

const selectToolValues = ({ open }) => ({
  discountBasisPoints: open.discountBasisPoints,
  billDiscountPaise: open.billDiscountPaise,
  prescription: open.prescription,
});

/** The discount and the prescription of the whole bill. Each button shows its current value. */
export const CartTools = () => {
  const { t } = useTranslation('billing');
  const openSheet = useOpenCartSheet();
  const { discountBasisPoints, billDiscountPaise, prescription } = useCartSelector(
    selectToolValues,
    shallowEqual
  );
  const discount = [
    discountBasisPoints > 0 && formatPercent(discountBasisPoints),
    billDiscountPaise > 0 && formatMoneyShort(billDiscountPaise),
  ]
    .filter(Boolean)
    .join(' + ');

  return (
    <Inline isWrapping style={styles.tools}>
      <Button
        isCompact
        variant="text"
        icon="sale-outline"
        label={discount ? t('discount.onBill', { value: discount }) : t('discount.bill')}
        onPress={() => openSheet('billDiscount')}
      />
      <Button
        isCompact
        variant="text"
        icon="stethoscope"
        label={
          joinDetails(prescription?.doctorName, prescription?.patientName) || t('prescription')
        }
        onPress={() => openSheet('prescription')}
      />
    </Inline>
  );
};

const styles = StyleSheet.create({
  tools: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
