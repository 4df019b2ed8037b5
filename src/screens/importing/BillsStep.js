import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCalendarDate, formatMoneyShort, joinDetails } from '../../localization';
import { AppText, Card, ListRow, Screen, ScrollBody } from '../../widgets';

/** Lists the bills of a file that has several. */
export const BillsStep = ({ fileName, bills, onOpen }) => {
  const { t } = useTranslation('importing');
  const [openedBills, setOpenedBills] = useState([]);
  return (
    <Screen title={t('bills.title')} subtitle={fileName} hasSyncStatus={false}>
      <ScrollBody>
        <AppText color="secondaryText">{t('bills.message', { count: bills.length })}</AppText>
        <Card isFlush>
          {bills.map((bill, index) => (
            <ListRow
              key={index}
              hasChevron
              title={bill.invoiceNo ?? t('bills.untitled')}
              subtitle={joinDetails(
                bill.supplierName,
                bill.invoiceDate && formatCalendarDate(bill.invoiceDate),
                t('common:counts.item', { count: bill.lines.length })
              )}
              value={bill.printedTotalPaise && formatMoneyShort(bill.printedTotalPaise)}
              tag={openedBills.includes(bill) && { label: t('bills.opened'), icon: 'check' }}
              onPress={() => {
                setOpenedBills([...openedBills, bill]);
                onOpen(bill);
              }}
            />
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
};
