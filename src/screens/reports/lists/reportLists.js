import { listBillMargins } from '../../../database/reports/billMargins';
import { listItemSales } from '../../../database/reports/itemSales';
import { listUnsoldStock } from '../../../database/reports/stockReport';
import { formatRange, formatRupees } from '../reportFormats';

import { BillMarginRow, ItemSalesRow, UnsoldStockRow } from './reportRows';

/** The lists that Reports previews and that its list screen shows in full. */
export const REPORT_LISTS = {
  items: {
    listRows: listItemSales,
    Row: ItemSalesRow,
    getHeader: ({ range, ranking }, t) => ({
      title: t(`items.rankings.${ranking}`),
      subtitle: formatRange(range),
    }),
  },
  bills: {
    listRows: listBillMargins,
    Row: BillMarginRow,
    getHeader: ({ range }, t) => ({ title: t('bills.title'), subtitle: formatRange(range) }),
  },
  unsold: {
    listRows: listUnsoldStock,
    Row: UnsoldStockRow,
    getHeader: ({ startDate }, t) => ({
      title: t('unsold.title'),
      subtitle: t('unsold.since', { date: startDate }),
    }),
    getSummary: ({ medicineCount, totalMrpPaise }, t) =>
      t('unsold.summary', { count: medicineCount, amount: formatRupees(totalMrpPaise) }),
  },
};
