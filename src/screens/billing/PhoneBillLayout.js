import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCartSelector } from '../../hooks/useCart';
import { colors } from '../../theme';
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
  const hasHeldBills = useCartSelector(carts => carts.held.length > 0);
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
      actions={!isSearching && (hasLines || hasHeldBills) && <CartHeaderActions />}
      toolbar={<ItemSearchBar autoFocus={!hasLines && !isRepeat} {...inputProps} />}
      footer={
        hasLines && (isSearching ? <CartSummaryBar onPress={clearSearch} /> : <CheckoutPanel />)
      }
    >
      <View collapsable={false} aria-hidden={isSearching} style={styles.cart}>
        {notice}
        <CartList empty={frequentItems} />
      </View>
      {isSearching && (
        <View style={[StyleSheet.absoluteFill, styles.results]}>
          <ItemResults searchText={searchText} onSelect={selectMedicine} onClear={clearSearch} />
        </View>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  cart: { flex: 1 },
  results: { backgroundColor: colors.background },
});
