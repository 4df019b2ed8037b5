import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { listStatementEntries } from '../../database/supplierLedger';
import { setSupplierArchived } from '../../database/suppliers';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSharePdf } from '../../hooks/useSharePdf';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useToday } from '../../hooks/useToday';
import { RouteName } from '../../navigation/routeNames';
import { ActionMenu, useConfirm } from '../../widgets';

import { createStatement } from './supplierDocuments';

/** The owner's less frequent actions on a supplier. */
export const SupplierMenu = ({ supplier, onAddCredit }) => {
  const { t } = useTranslation('suppliers');
  const navigation = useNavigation();
  const context = useStoreContext();
  const today = useToday();
  const confirm = useConfirm();
  const { shareTablePdf } = useSharePdf();
  const { id: supplierId, name } = supplier;

  const [shareStatement] = useAsyncAction(async () => {
    const entries = await listStatementEntries(context.database, { supplierId });
    await shareTablePdf(createStatement(supplier, entries, today));
  });
  const [toggleArchived] = useAsyncAction(async () => {
    const isArchived = supplier.archivedAt === null;
    const question = {
      title: t('archive.title', { name }),
      message: t('archive.message'),
      confirmLabel: t('common:actions.archive'),
      isDestructive: true,
    };
    if (!isArchived || (await confirm(question))) {
      await setSupplierArchived(context, { supplierId, isArchived });
    }
  });

  const createLink = (label, icon, routeName) => ({
    label,
    icon,
    onPress: () => navigation.navigate(routeName, { supplierId }),
  });
  return (
    <ActionMenu
      title={name}
      actions={[
        { label: t('credit.action'), icon: 'note-minus-outline', onPress: onAddCredit },
        createLink(t('returns.action'), 'package-variant', RouteName.EXPIRY_RETURNS),
        { label: t('statement.share'), icon: 'share-variant-outline', onPress: shareStatement },
        createLink(t('edit'), 'pencil-outline', RouteName.SUPPLIER_FORM),
        {
          label: supplier.archivedAt ? t('common:actions.restore') : t('archive.action'),
          icon: 'archive-outline',
          onPress: toggleArchived,
        },
      ]}
    />
  );
};
