import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSalesReport } from '../../database/reports/salesReport';
import { createCustomPeriod, createPresetPeriod } from '../../domain/reportPeriods';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useToday } from '../../hooks/useToday';
import { RouteName } from '../../navigation/routeNames';
import { IconAction, QueryView, Screen } from '../../widgets';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';

import { HistoryBanner } from '../shared/HistoryBanner';
import { ColumnsBody } from './ColumnsBody';
import { PeriodFilter } from './sales/PeriodFilter';
import { ReportTabs } from './sales/ReportTabs';
import { SalesOverview } from './sales/SalesOverview';

const Reports = ({ navigation }) => {
  const { t } = useTranslation('reports');
  const today = useToday();
  const [{ preset, customRange }, setChoice] = useState({ preset: 'fortnight' });
  const period = useMemo(
    () => (preset ? createPresetPeriod(preset, today) : createCustomPeriod(customRange)),
    [customRange, preset, today]
  );
  const query = useLiveQuery(database => getSalesReport(database, period), [period]);

  return (
    <Screen
      title={t('title')}
      hasSyncStatus={false}
      actions={
        <IconAction
          icon="tray-arrow-down"
          label={t('home:menu.exports.title')}
          onPress={() => navigation.navigate(RouteName.EXPORTS)}
        />
      }
      toolbar={
        <PeriodFilter preset={preset} range={period.range} today={today} onChange={setChoice} />
      }
    >
      <HistoryBanner />
      <QueryView query={query}>
        {report => (
          <ColumnsBody
            primary={<SalesOverview report={report} />}
            secondary={<ReportTabs range={period.range} today={today} />}
          />
        )}
      </QueryView>
    </Screen>
  );
};

/** Sales, margin, growth and stock of the open store, computed on the device. */
export const ReportsScreen = ({ navigation }) => {
  const { t } = useTranslation('reports');
  return (
    <OwnerOnlyScreen title={t('title')}>
      <Reports navigation={navigation} />
    </OwnerOnlyScreen>
  );
};
