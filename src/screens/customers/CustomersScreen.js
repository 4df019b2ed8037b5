import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../widgets';
import { AppointmentsTab } from './appointments/AppointmentsTab';
import { BuyersTab } from './buyers/BuyersTab';

const VIEWS_BY_TAB = { buyers: BuyersTab, appointments: AppointmentsTab };

/** The Customers tab. Each of its two views draws the `tabs` switch in its own header. */
export const CustomersScreen = () => {
  const { t } = useTranslation('customers');
  const [tab, setTab] = useState('buyers');
  const TabView = VIEWS_BY_TAB[tab];
  const options = Object.keys(VIEWS_BY_TAB).map(value => ({ value, label: t(`tabs.${value}`) }));
  return <TabView tabs={<SegmentedControl options={options} value={tab} onChange={setTab} />} />;
};
