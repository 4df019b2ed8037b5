import { useTranslation } from 'react-i18next';

import { RouteName } from '../../navigation/routeNames';
import { Button } from '../../widgets';
import { InvoicePane } from './InvoicePane';

/** Invoice View. New Bill replaces it, so that a day of billing does not grow the stack. */
export const InvoiceScreen = ({ navigation, route }) => {
  const { t } = useTranslation('invoices');
  const { billId, isJustSaved } = route.params;
  return (
    <InvoicePane
      key={billId}
      billId={billId}
      isJustSaved={isJustSaved}
      primaryAction={
        <Button
          icon="plus"
          label={t('newBill')}
          onPress={() => navigation.replace(RouteName.NEW_BILL)}
        />
      }
    />
  );
};
