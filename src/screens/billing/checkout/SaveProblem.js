import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RouteName } from '../../../navigation/routeNames';
import { Banner } from '../../../widgets';
import { useOpenCartSheet } from '../cart/cartContext';
import { formatProblemDetails } from '../cart/problemText';

/** The sheet that resolves each problem of the whole bill. A line shows its own fix. */
const SHEET_BY_PROBLEM = {
  billDiscountTooLarge: 'billDiscount',
  buyerDetailsRequired: 'customer',
  customerRequired: 'customer',
  interState: 'customer',
  overpaid: 'payment',
  prescriptionRequired: 'prescription',
};

export const isItemProblem = problem => !(problem.type in SHEET_BY_PROBLEM);

/** Why Save is disabled, with the way to resolve it. */
export const SaveProblem = ({ problem, customerId }) => {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const openSheet = useOpenCartSheet();
  const sheetName = SHEET_BY_PROBLEM[problem.type];
  const isAddressMissing = problem.type === 'buyerDetailsRequired' && customerId;
  const action = isAddressMissing
    ? {
        actionLabel: t('fixes.addAddress'),
        onAction: () => navigation.navigate(RouteName.CUSTOMER_FORM, { customerId }),
      }
    : sheetName && { actionLabel: t(`fixes.${sheetName}`), onAction: () => openSheet(sheetName) };

  return (
    <Banner
      tone={sheetName ? 'warning' : 'danger'}
      message={t(`errors.${problem.type}`, formatProblemDetails(problem.details))}
      {...action}
    />
  );
};
