import { useTranslation } from 'react-i18next';

import { findMedicinesByName } from '../../../database/medicines';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { joinDetails } from '../../../localization';
import { useConfirm } from '../../../widgets';

/** Returns a function that resolves to true if no other medicine has `name`, or the user accepts. */
export const useConfirmDuplicateName = () => {
  const { t } = useTranslation('inventory');
  const { database } = useStoreContext();
  const confirm = useConfirm();

  return async ({ id, name }) => {
    const duplicate = (await findMedicinesByName(database, name)).find(row => row.id !== id);
    return (
      !duplicate ||
      confirm({
        title: t('duplicate.title'),
        message: t('duplicate.message', {
          name: joinDetails(duplicate.name, duplicate.manufacturer),
        }),
        confirmLabel: t('duplicate.confirm'),
        cancelLabel: t('duplicate.cancel'),
      })
    );
  };
};
