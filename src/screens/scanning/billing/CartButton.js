import { useTranslation } from 'react-i18next';

import { useCartSelector } from '../../../hooks/useCart';
import { formatMoneyShort } from '../../../localization';
import { selectCartTotalPaise, selectLineCount } from '../../../slices/cartSelectors';
import { Button } from '../../../widgets';

/** Returns to the bill. It states the bill's size, or offers typing while the bill is empty. */
export const CartButton = ({ onPress }) => {
  const { t } = useTranslation('scanning');
  const count = useCartSelector(selectLineCount);
  const totalPaise = useCartSelector(selectCartTotalPaise);
  return count === 0 ? (
    <Button
      variant="outline"
      icon="keyboard-outline"
      label={t('enterManually')}
      onPress={onPress}
    />
  ) : (
    <Button
      label={t('sale.done', { count })}
      amount={formatMoneyShort(totalPaise)}
      onPress={onPress}
    />
  );
};
