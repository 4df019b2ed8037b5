import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RouteName } from '../../../navigation/routeNames';
import { IconAction, Inline, SearchField } from '../../../widgets';

const ScanActions = memo(() => {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const openScanner = mode => navigation.navigate(RouteName.SCAN_FOR_BILL, { mode });
  return (
    <>
      <IconAction
        variant="tinted"
        icon="barcode-scan"
        label={t('search.scanBarcode')}
        onPress={() => openScanner('barcode')}
      />
      <IconAction
        variant="tinted"
        icon="text-recognition"
        label={t('search.scanPack')}
        onPress={() => openScanner('pack')}
      />
    </>
  );
});

/** The search field and the scan buttons. The field keeps the focus, ready for the next item. */
export const ItemSearchBar = inputProps => {
  const { t } = useTranslation('billing');
  return (
    <Inline>
      <SearchField
        placeholder={t('search.placeholder')}
        submitBehavior="submit"
        style={styles.field}
        {...inputProps}
      />
      <ScanActions />
    </Inline>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
});
