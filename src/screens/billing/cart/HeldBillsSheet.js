import { useTranslation } from 'react-i18next';

import { calculateCartTotal } from '../../../domain/cart';
import { getBusinessDate } from '../../../domain/dates';
import { useCartActions, useCartSelector } from '../../../hooks/useCart';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { useToday } from '../../../hooks/useToday';
import { formatDayAndMonth, formatMoneyShort, formatTimeOfDay } from '../../../localization';
import { selectHeldCarts } from '../../../slices/cartSelectors';
import { BottomSheet, Card, IconAction, ListRow, useConfirm } from '../../../widgets';

/** The bills on hold. Resuming one puts the open cart on hold. */
export const HeldBillsSheet = ({ onClose }) => {
  const { t } = useTranslation('billing');
  const { clock } = useStoreContext();
  const today = useToday();
  const confirm = useConfirm();
  const { openCart, removeCart } = useCartActions();
  const heldCarts = useCartSelector(selectHeldCarts);

  const resumeCart = cart => {
    openCart({ cart, heldAt: clock.now() });
    onClose();
  };

  const discardCart = async (cart, name) => {
    const isConfirmed = await confirm({
      title: t('held.discardTitle', { name }),
      message: t('clear.message', { count: cart.lines.length }),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeCart({ billId: cart.billId });
      if (heldCarts.length === 1) {
        onClose();
      }
    }
  };

  const renderHeldCart = ({ cart, heldAt }) => {
    const name = cart.customerName ?? t('common:labels.walkIn');
    const formatHeldAt = getBusinessDate(heldAt) === today ? formatTimeOfDay : formatDayAndMonth;
    const firstName = cart.lines[0].name;
    const otherCount = cart.lines.length - 1;
    return (
      <ListRow
        key={cart.billId}
        title={name}
        subtitle={otherCount > 0 ? t('held.items', { name: firstName, otherCount }) : firstName}
        value={formatMoneyShort(calculateCartTotal(cart))}
        valueCaption={formatHeldAt(heldAt)}
        onPress={() => resumeCart(cart)}
        trailing={
          <IconAction
            icon="trash-can-outline"
            color="secondaryText"
            label={t('held.discard', { name })}
            onPress={() => discardCart(cart, name)}
          />
        }
      />
    );
  };

  return (
    <BottomSheet title={t('held.title')} onClose={onClose}>
      <Card isFlush>{heldCarts.map(renderHeldCart)}</Card>
    </BottomSheet>
  );
};
