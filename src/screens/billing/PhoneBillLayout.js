import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCartSelector } from '../../hooks/useCart';
import { Screen } from '../../widgets';
import { CartHeaderActions } from './cart/CartHeaderActions';
import { CartList } from './cart/CartList';
import { CartSummaryBar } from './checkout/CartSummaryBar';
import { CheckoutPanel } from './checkout/CheckoutPanel';
import { FrequentItems } from './search/FrequentItems';
import { ItemResults } from './search/ItemResults';
import { ItemSearchBar } from './search/ItemSearchBar';
import { useItemSearch } from './search/useItemSearch';

/** New Bill in one column: search results cover the cart while the field has text. */
export const PhoneBillLayout = ({ notice, isRepeat }) => {
  const { t } = useTranslation('billing');
  const hasLines = useCartSelector(carts => carts.open.lines.length > 0);
  const { searchText, inputProps, selectMedicine, clearSearch } = useItemSearch();
  const isSearching = searchText !== '';
  const frequentItems = useMemo(
    () => <FrequentItems onSelect={selectMedicine} />,
    [selectMedicine]
  );

  return (
    <Screen
      title={t('title')}
      hasSyncStatus={isSearching || !hasLines}
      actions={!isSearching && <CartHeaderActions />}
      toolbar={<ItemSearchBar autoFocus={!hasLines && !isRepeat} {...inputProps} />}
      footer={
        hasLines && (isSearching ? <CartSummaryBar onPress={clearSearch} /> : <CheckoutPanel />)
      }
    >
      {isSearching && (
        <ItemResults searchText={searchText} onSelect={selectMedicine} onClear={clearSearch} />
      )}
      <View style={isSearching ? styles.hidden : styles.cart}>
        {notice}
        <CartList empty={frequentItems} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  cart: { flex: 1 },
  hidden: { display: 'none' },
});
