import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCartActions, useCartSelector } from '../../../hooks/useCart';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { selectLineCount } from '../../../slices/cartSelectors';
import { Button, IconAction, useConfirm, useToast } from '../../../widgets';
import { useOpenCartSheet } from './cartContext';

/** Holds or clears the open cart, and opens the held bills. */
export const CartHeaderActions = memo(() => {
  const { t } = useTranslation('billing');
  const { clock } = useStoreContext();
  const { getOpenCart, holdCart, removeCart } = useCartActions();
  const openSheet = useOpenCartSheet();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const lineCount = useCartSelector(selectLineCount);
  const heldCount = useCartSelector(carts => carts.held.length);

  const holdBill = () => {
    holdCart({ heldAt: clock.now() });
    showToast(t('held.done'));
  };

  const clearBill = async () => {
    const isConfirmed = await confirm({
      title: t('clear.title'),
      message: t('clear.message', { count: lineCount }),
      confirmLabel: t('clear.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeCart({ billId: getOpenCart().billId });
    }
  };

  return (
    <>
      {heldCount > 0 && (
        <Button
          isCompact
          variant="text"
          label={t('held.count', { heldCount })}
          onPress={() => openSheet('heldBills')}
        />
      )}
      {lineCount > 0 && (
        <>
          <Button isCompact variant="text" label={t('held.hold')} onPress={holdBill} />
          <IconAction
            icon="cart-remove"
            color="secondaryText"
            label={t('clear.action')}
            onPress={clearBill}
          />
        </>
      )}
    </>
  );
});
