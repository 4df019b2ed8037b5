import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useStoreProfile } from '../../hooks/useStoreProfile';
import { selectStores, storeRenamed } from '../../slices/session';
import { sizes, spacing } from '../../theme';
import { AppIcon, BottomSheet, HeaderTitle, Touchable } from '../../widgets';

import { StoreList } from './stores/StoreList';

/** The open store's name, as a header title. With several stores it opens the list of them. */
export const StoreSwitcher = () => {
  const { t } = useTranslation('accounts');
  const dispatch = useDispatch();
  const { id, name } = useStoreProfile();
  const stores = useSelector(selectStores);
  const [isOpen, setIsOpen] = useState(false);

  // The list of stores comes from the server at each connection, so it lags behind an edit.
  useEffect(() => {
    dispatch(storeRenamed({ id, name }));
  }, [dispatch, id, name]);

  const title = <HeaderTitle title={name} style={styles.title} />;
  if (stores.length < 2) {
    return title;
  }
  return (
    <>
      <Touchable
        label={t('stores.switch', { storeName: name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {title}
        <AppIcon name="chevron-down" />
      </Touchable>
      {isOpen && (
        <BottomSheet title={t('stores.title')} onClose={() => setIsOpen(false)}>
          <StoreList onPressRow={() => setIsOpen(false)} />
        </BottomSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  title: { flexShrink: 1 },
});
