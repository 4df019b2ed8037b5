import { MedicinePane } from './medicine/MedicinePane';

export const MedicineScreen = ({ route }) => <MedicinePane medicineId={route.params.medicineId} />;
