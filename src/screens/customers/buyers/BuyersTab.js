import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDuesSummary } from '../../../database/customers';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { RouteName } from '../../../navigation/routeNames';
import { FilterChips, FloatingAction, Screen, SearchField, TwoPane } from '../../../widgets';
import { CustomerPane } from '../detail/CustomerPane';
import { BuyerList } from './BuyerList';

/** Searches and sorts customers under `tabs`. A tablet shows the chosen one beside the list. */
export const BuyersTab = ({ tabs }) => {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const [searchText, setSearchText] = useState('');
  const [chosenListing, setChosenListing] = useState('name');
  const [selectedId, setSelectedId] = useState(null);
  const { data: summary } = useLiveQuery(database => getDuesSummary(database), []);
  const { customerCount = 0, archivedCount = 0 } = summary ?? {};

  const listingOptions = [
    { value: 'name', label: t('buyers.byName') },
    { value: 'dues', label: t('buyers.byDues') },
    archivedCount > 0 && { value: 'archived', label: t('common:labels.archived') },
  ].filter(Boolean);
  const listing = chosenListing === 'archived' && archivedCount === 0 ? 'name' : chosenListing;

  const openForm = () => navigation.navigate(RouteName.CUSTOMER_FORM);
  const openCustomer = customerId =>
    isTablet ? setSelectedId(customerId) : navigation.navigate(RouteName.CUSTOMER, { customerId });

  const toolbar = (
    <>
      {tabs}
      {customerCount > 0 && (
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('buyers.search')}
          />
          <FilterChips options={listingOptions} value={listing} onChange={setChosenListing} />
        </>
      )}
    </>
  );

  return (
    <TwoPane
      placeholder={{ icon: 'account-outline', title: t('buyers.choose') }}
      detail={selectedId && <CustomerPane key={selectedId} customerId={selectedId} />}
      list={
        <Screen
          title={t('title')}
          toolbar={toolbar}
          floatingAction={
            customerCount > archivedCount && (
              <FloatingAction label={t('buyers.add')} onPress={openForm} />
            )
          }
        >
          <BuyerList
            searchText={searchText}
            listing={listing}
            summary={summary}
            selectedId={isTablet ? selectedId : null}
            onSelect={openCustomer}
            onAdd={openForm}
          />
        </Screen>
      }
    />
  );
};
