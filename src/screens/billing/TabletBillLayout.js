import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCartSelector } from '../../hooks/useCart';
import { selectLineCount } from '../../slices/cartSelectors';
import { EmptyState, Screen, ScrollBody, TwoPane } from '../../widgets';
import { CartHeaderActions } from './cart/CartHeaderActions';
import { CartList } from './cart/CartList';
import { CheckoutPanel } from './checkout/CheckoutPanel';
import { FrequentItems } from './search/FrequentItems';
import { ItemResults } from './search/ItemResults';
import { ItemSearchBar } from './search/ItemSearchBar';
import { useItemSearch } from './search/useItemSearch';

const SEARCH_PANE_WIDTH = 520;

const SearchPane = ({ isRepeat }) => {
  const { t } = useTranslation('billing');
  const { searchText, inputProps, selectMedicine, clearSearch } = useItemSearch();
  return (
    <Screen title={t('title')} toolbar={<ItemSearchBar autoFocus={!isRepeat} {...inputProps} />}>
      {searchText ? (
        <ItemResults searchText={searchText} onSelect={selectMedicine} onClear={clearSearch} />
      ) : (
        <ScrollBody isPadded={false}>
          <FrequentItems onSelect={selectMedicine} />
        </ScrollBody>
      )}
    </Screen>
  );
};

const CartPane = ({ notice }) => {
  const { t } = useTranslation('billing');
  const lineCount = useCartSelector(selectLineCount);
  const emptyState = useMemo(
    () => <EmptyState icon="cart-outline" tone="neutral" message={t('emptyCart')} />,
    [t]
  );
  return (
    <Screen
      title={lineCount > 0 ? t('common:counts.item', { count: lineCount }) : t('thisBill')}
      actions={<CartHeaderActions />}
      footer={lineCount > 0 && <CheckoutPanel />}
    >
      {notice}
      <CartList empty={emptyState} />
    </Screen>
  );
};

/** New Bill in two panes: search beside the cart. */
export const TabletBillLayout = ({ notice, isRepeat }) => (
  <TwoPane
    listWidth={SEARCH_PANE_WIDTH}
    list={<SearchPane isRepeat={isRepeat} />}
    detail={<CartPane notice={notice} />}
  />
);
