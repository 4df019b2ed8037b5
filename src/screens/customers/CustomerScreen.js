import { CustomerPane } from './detail/CustomerPane';

export const CustomerScreen = ({ route: { params } }) => (
  <CustomerPane key={params.customerId} customerId={params.customerId} />
);
