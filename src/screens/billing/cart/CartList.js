import { memo, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useCartSelector } from '../../../hooks/useCart';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { selectLineIds } from '../../../slices/cartSelectors';
import { CartLine } from './CartLine';
import { CartTools } from './CartTools';
import { CustomerBar } from './CustomerBar';

const getLineKey = lineId => lineId;
const renderLine = ({ item }) => <CartLine lineId={item} />;

/** The customer and the lines of the open cart. It subscribes to line ids, not to their content. */
export const CartList = memo(({ empty }) => {
  const lineIds = useCartSelector(selectLineIds, shallowEqual);
  const isKeyboardVisible = useIsKeyboardVisible();
  const listRef = useRef(null);
  const lastLineId = lineIds.at(-1);
  const hasNewLine = useRef(true);

  useEffect(() => {
    hasNewLine.current = true;
  }, [lastLineId]);

  const revealNewLine = (contentWidth, contentHeight) => {
    if (hasNewLine.current && lastLineId) {
      hasNewLine.current = false;
      // `scrollToEnd` estimates from rows that it has measured, and stops short of a new one.
      listRef.current.scrollToOffset({ offset: contentHeight });
    }
  };

  return (
    <FlatList
      ref={listRef}
      style={styles.list}
      data={lineIds}
      keyExtractor={getLineKey}
      renderItem={renderLine}
      ListHeaderComponent={CustomerBar}
      ListEmptyComponent={empty}
      ListFooterComponent={lineIds.length > 0 && !isKeyboardVisible ? CartTools : null}
      contentContainerStyle={styles.content}
      // Android drops the focus of an input in a clipped view.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onContentSizeChange={revealNewLine}
    />
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1 },
});
