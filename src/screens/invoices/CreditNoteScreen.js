import { useTranslation } from 'react-i18next';

import { getCreditNote } from '../../database/creditNotes';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStoreProfile } from '../../hooks/useStoreProfile';
import { joinDetails } from '../../localization';
import { RouteName } from '../../navigation/routeNames';
import { buildCreditNoteModel } from '../../printing/invoice/invoiceModel';
import { Banner, Button, IconAction, QueryView, Screen } from '../../widgets';
import { DocumentActions } from './DocumentActions';
import { InvoicePreview } from './InvoicePreview';

const loadCreditNote = async (database, saleReturnId) => {
  const creditNote = await getCreditNote(database, { saleReturnId });
  return creditNote && { creditNote, invoice: buildCreditNoteModel(creditNote) };
};

const describeSettlement = (t, { refundPaise, creditedPaise }) =>
  joinDetails(
    refundPaise > 0 && t('creditNote.refund', { amountPaise: refundPaise }),
    creditedPaise > 0 && t('creditNote.credited', { amountPaise: creditedPaise })
  );

/** The credit note of a sale return, in the store's invoice template. */
export const CreditNoteScreen = ({ navigation, route }) => {
  const { t } = useTranslation('invoices');
  const { saleReturnId, isJustSaved } = route.params;
  const { templateNo, font } = useStoreProfile();
  const query = useLiveQuery(database => loadCreditNote(database, saleReturnId), [saleReturnId]);
  const { creditNote, invoice } = query.data ?? {};

  const actions = creditNote && (
    <IconAction
      icon="receipt-text-outline"
      label={t('creditNote.viewInvoice')}
      onPress={() => navigation.navigate(RouteName.INVOICE, { billId: creditNote.billId })}
    />
  );
  const footer = invoice && (
    <>
      <DocumentActions invoice={invoice} isJustSaved={isJustSaved} />
      {isJustSaved && (
        <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
      )}
    </>
  );

  return (
    <Screen
      title={creditNote?.number ?? t('creditNote.title')}
      hasSyncStatus={false}
      actions={actions}
      footer={footer}
    >
      <QueryView query={query}>
        {() => (
          <>
            {isJustSaved && (
              <Banner
                isFullBleed
                tone="success"
                icon="check-circle"
                title={t('creditNote.saved')}
                message={describeSettlement(t, creditNote)}
              />
            )}
            <InvoicePreview invoice={invoice} templateNo={templateNo} font={font} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};
