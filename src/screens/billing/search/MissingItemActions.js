import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { saveShortage } from '../../../database/shortages';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { RouteName } from '../../../navigation/routeNames';
import { DividerLine, ListRow, useToast } from '../../../widgets';

/** The ways on when an item cannot be sold: add it to stock, or note it for the next order. */
export const MissingItemActions = ({ name, medicineId, canNoteShortage = true, onDone }) => {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const context = useStoreContext();
  const { showToast } = useToast();

  const openAddStock = () => {
    onDone();
    const item = medicineId ? { medicineId } : { name };
    navigation.navigate(RouteName.ADD_STOCK, { ...item, isForBill: true });
  };
  const [noteShortage] = useAsyncAction(async () => {
    await saveShortage(context, { name, medicineId });
    onDone();
    showToast(t('search.shortageNoted', { name }));
  });

  return (
    <>
      <ListRow isAction title={t('search.addToStock', { name })} onPress={openAddStock} />
      {canNoteShortage && (
        <>
          <DividerLine />
          <ListRow
            isAction
            icon="notebook-edit-outline"
            title={t('search.noteShortage')}
            subtitle={t('search.noteShortageHint')}
            onPress={() => noteShortage()}
          />
        </>
      )}
    </>
  );
};
