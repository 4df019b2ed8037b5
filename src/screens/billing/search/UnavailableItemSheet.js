import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, BottomSheet, Card } from '../../../widgets';
import { MissingItemActions } from './MissingItemActions';

/** Says why `medicine` cannot be added, and offers what to do. */
export const UnavailableItemSheet = ({ medicine, onClose }) => {
  const { t } = useTranslation('billing');
  const isExpired = medicine.expiredQuantity > 0;
  return (
    <BottomSheet title={medicine.name} onClose={onClose}>
      <Banner
        tone={isExpired ? 'danger' : 'neutral'}
        message={t(isExpired ? 'search.onlyExpired' : 'search.noStock')}
      />
      <Card isFlush>
        <View>
          <MissingItemActions name={medicine.name} medicineId={medicine.id} onDone={onClose} />
        </View>
      </Card>
    </BottomSheet>
  );
};
