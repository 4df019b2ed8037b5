import { RouteName } from '../../navigation/routeNames';
import { CreditNoteScreen } from './CreditNoteScreen';
import { InvoiceScreen } from './InvoiceScreen';

export const INVOICE_SCREENS = {
  [RouteName.INVOICE]: InvoiceScreen,
  [RouteName.CREDIT_NOTE]: CreditNoteScreen,
};
