import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { listPurchases } from '../../database/purchases';
import { useIsTablet } from '../../hooks/useIsTablet';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useStoreContext } from '../../hooks/useStoreContext';
import { RouteName } from '../../navigation/routeNames';
import { selectPurchaseDrafts } from '../../slices/purchaseDrafts';
import {
  Button,
  EmptyState,
  FieldRow,
  FloatingAction,
  QueryList,
  Screen,
  SearchField,
  TwoPane,
} from '../../widgets';

import { DraftRows } from './DraftRows';
import { PurchasePane } from './PurchasePane';
import { PurchaseRow } from './PurchaseRow';

/** The suppliers' bills, newest first, below any unfinished ones. */
export const PurchasesScreen = ({ navigation }) => {
  const { t } = useTranslation('purchases');
  const { storeId } = useStoreContext();
  const isTablet = useIsTablet();
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState(null);
  const drafts = Object.values(useSelector(state => selectPurchaseDrafts(state, storeId)));
  const purchases = usePagedQuery(
    (database, page) => listPurchases(database, { query: searchText, ...page }),
    [searchText]
  );
  const isEmpty = purchases.data?.length === 0 && searchText === '';

  const openEditor = params => navigation.navigate(RouteName.PURCHASE_EDITOR, params);
  const openPurchase = purchaseId =>
    isTablet ? setSelectedId(purchaseId) : openEditor({ purchaseId });

  const toolbar = (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('list.search')} />
      <FieldRow>
        <Button
          isCompact
          variant="outline"
          icon="camera-outline"
          label={t('list.scan')}
          onPress={() => navigation.navigate(RouteName.SCAN_PURCHASE)}
        />
        <Button
          isCompact
          variant="outline"
          icon="file-import-outline"
          label={t('list.import')}
          onPress={() => navigation.navigate(RouteName.IMPORT_PURCHASE)}
        />
      </FieldRow>
    </>
  );

  const list = (
    <Screen
      title={t('list.title')}
      toolbar={toolbar}
      floatingAction={
        !isEmpty && <FloatingAction label={t('list.add')} onPress={() => openEditor()} />
      }
    >
      <QueryList
        query={purchases}
        searchText={searchText}
        ListHeaderComponent={
          searchText === '' ? (
            <DraftRows drafts={drafts} onOpen={draftId => openEditor({ draftId })} />
          ) : null
        }
        renderItem={({ item }) => (
          <PurchaseRow
            purchase={item}
            isSelected={isTablet && item.id === selectedId}
            onPress={openPurchase}
          />
        )}
        empty={
          <EmptyState
            icon="file-document-outline"
            title={t('list.empty.title')}
            message={t('list.empty.message')}
            actionLabel={t('list.add')}
            onAction={() => openEditor()}
          />
        }
      />
    </Screen>
  );

  return (
    <TwoPane
      list={list}
      placeholder={{ icon: 'file-document-outline', title: t('list.select') }}
      detail={
        selectedId && (
          <PurchasePane
            key={selectedId}
            purchaseId={selectedId}
            onEdit={() => openEditor({ purchaseId: selectedId })}
          />
        )
      }
    />
  );
};
