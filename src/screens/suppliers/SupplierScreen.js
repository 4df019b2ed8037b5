import { SupplierPane } from './SupplierPane';

export const SupplierScreen = ({ route }) => <SupplierPane supplierId={route.params.supplierId} />;
