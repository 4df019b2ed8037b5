import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listRowsById } from '../../database/rows';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { joinDetails } from '../../localization';
import { DividerLine, IconAction, ListRow } from '../../widgets';

import { useDiscardDraft } from './useDiscardDraft';

/** The unfinished purchases on this device. */
export const DraftRows = ({ drafts, onOpen }) => {
  const { t } = useTranslation('purchases');
  const discardDraft = useDiscardDraft();
  const supplierIdsJson = JSON.stringify(drafts.map(draft => draft.supplierId));
  const { data: suppliers = [] } = useLiveQuery(
    database => listRowsById(database, 'suppliers', JSON.parse(supplierIdsJson)),
    [supplierIdsJson]
  );

  return drafts.map(draft => {
    const name =
      suppliers.find(({ id }) => id === draft.supplierId)?.name ??
      draft.printedSupplier?.name ??
      t('editor.titles.typed');
    return (
      <View key={draft.id}>
        <ListRow
          title={name}
          subtitle={joinDetails(
            draft.invoiceNo,
            t('common:counts.item', { count: draft.lines.length })
          )}
          tag={{
            label: t(draft.source === 'saved' ? 'list.unsavedEdit' : 'list.draft'),
            tone: 'warning',
            icon: 'pencil-outline',
          }}
          onPress={() => onOpen(draft.id)}
          trailing={
            <IconAction
              icon="trash-can-outline"
              color="secondaryText"
              label={t('list.discardDraft', { name })}
              onPress={() => discardDraft(draft)}
            />
          }
        />
        <DividerLine />
      </View>
    );
  });
};
