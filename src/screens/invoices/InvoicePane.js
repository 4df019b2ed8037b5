import { useTranslation } from 'react-i18next';

import { getBill } from '../../database/bills';
import { listCreditNotes } from '../../database/creditNotes';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStoreProfile } from '../../hooks/useStoreProfile';
import { buildInvoiceModel } from '../../printing/invoice/invoiceModel';
import { QueryView, Screen } from '../../widgets';
import { BillStatusBanner } from './BillStatusBanner';
import { CreditNoteLinks } from './CreditNoteLinks';
import { DocumentActions } from './DocumentActions';
import { InvoiceMenu } from './InvoiceMenu';
import { InvoicePreview } from './InvoicePreview';

const loadInvoice = async (database, billId) => {
  const bill = await getBill(database, { billId });
  return (
    bill && {
      bill,
      invoice: buildInvoiceModel(bill),
      creditNotes: await listCreditNotes(database, { billId }),
    }
  );
};

/** A saved bill with its actions: a whole screen, or the detail of the Bills list on a tablet. */
export const InvoicePane = ({ billId, isJustSaved, primaryAction }) => {
  const { t } = useTranslation('invoices');
  const { templateNo, font } = useStoreProfile();
  const query = useLiveQuery(database => loadInvoice(database, billId), [billId]);
  const { bill, invoice, creditNotes } = query.data ?? {};

  const footer = invoice && (
    <>
      <DocumentActions invoice={invoice} isJustSaved={isJustSaved} />
      {primaryAction}
    </>
  );

  return (
    <Screen
      title={bill?.number ?? t('title')}
      hasSyncStatus={false}
      actions={bill && <InvoiceMenu bill={bill} />}
      footer={footer}
    >
      <QueryView query={query}>
        {() => (
          <>
            <BillStatusBanner bill={bill} isJustSaved={isJustSaved} />
            {creditNotes.length > 0 && <CreditNoteLinks creditNotes={creditNotes} />}
            <InvoicePreview invoice={invoice} templateNo={templateNo} font={font} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};
