import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getFilingPeriod, getPreviousPeriod } from '../../domain/filingPeriods';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useStoreProfile } from '../../hooks/useStoreProfile';
import { useToday } from '../../hooks/useToday';
import { getErrorMessage } from '../../localization';
import { selectIsOffline } from '../../slices/syncStatus';
import {
  Banner,
  Button,
  Card,
  OwnerOnlyState,
  Screen,
  ScrollBody,
  SectionHeading,
} from '../../widgets';

import { ACCOUNTANT_KINDS, ExportKind, listAccountantKinds } from './exportKinds';
import { ExportProgress } from './ExportProgress';
import { ExportRow } from './ExportRow';
import { ExportWarnings } from './ExportWarnings';
import { PeriodPicker } from './PeriodPicker';
import { PeriodTotals } from './PeriodTotals';
import { useExportPlans } from './useExportPlans';
import { useExportRun } from './useExportRun';
import { useExportSummary } from './useExportSummary';

const ErrorBanner = ({ title, error, onRetry }) => {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      title={title}
      message={getErrorMessage(error)}
      actionLabel={t('actions.retry')}
      onAction={onRetry}
    />
  );
};

const OwnerExports = () => {
  const { t } = useTranslation('exports');
  const today = useToday();
  const { gstScheme } = useStoreProfile();
  const isOffline = useSelector(selectIsOffline);
  const [period, setPeriod] = useState(() => getPreviousPeriod(getFilingPeriod('month', today)));
  const dates = { ...period, endDate: period.endDate < today ? period.endDate : today };

  const { summary, error, reload } = useExportSummary(dates);
  const { planAccountantFiles, planStoreData, planH1Register } = useExportPlans(dates);
  const { progress, failure, startExport, resetExport } = useExportRun();

  const applicableKinds = listAccountantKinds(
    summary?.isGstr1Applicable ?? gstScheme === 'regular'
  );
  const offlineReason = isOffline && t('needsInternet');
  const shareAccountantFiles = kinds => startExport(signal => planAccountantFiles(kinds, signal));
  const changePeriod = nextPeriod => {
    resetExport();
    setPeriod(nextPeriod);
  };

  const footer = progress ? (
    <ExportProgress progress={progress} onCancel={resetExport} />
  ) : (
    <>
      {failure && <ErrorBanner title={t('failed')} error={failure.error} onRetry={failure.retry} />}
      <Button
        icon="share-variant-outline"
        label={t('shareAll', { count: applicableKinds.length })}
        disabledReason={isOffline ? t('connectToShare') : undefined}
        onPress={() => shareAccountantFiles(ACCOUNTANT_KINDS)}
      />
    </>
  );

  return (
    <Screen
      title={t('title')}
      toolbar={<PeriodPicker period={period} today={today} onChange={changePeriod} />}
      footer={footer}
    >
      <ScrollBody>
        {isOffline && <Banner tone="neutral" icon="cloud-off-outline" message={t('offline')} />}
        {!isOffline && error && <ErrorBanner error={error} onRetry={reload} />}
        {!isOffline && !error && <PeriodTotals summary={summary} />}
        <ExportWarnings summary={summary} />
        <SectionHeading title={t('sections.accountant')} />
        <Card isFlush>
          {ACCOUNTANT_KINDS.map(kind => (
            <ExportRow
              key={kind.key}
              kind={kind}
              disabledReason={applicableKinds.includes(kind) ? offlineReason : t('compositionNote')}
              onPress={() => shareAccountantFiles([kind])}
            />
          ))}
        </Card>
        <SectionHeading title={t('sections.records')} />
        <Card isFlush>
          <ExportRow kind={ExportKind.H1_REGISTER} onPress={() => startExport(planH1Register)} />
          <ExportRow
            kind={ExportKind.STORE_DATA}
            disabledReason={offlineReason}
            onPress={() => startExport(planStoreData)}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
};

/** Shares a period's files with the accountant, the Schedule H1 register and all of the data. */
export const ExportsScreen = () => {
  const { t } = useTranslation('exports');
  return useIsOwner() ? (
    <OwnerExports />
  ) : (
    <Screen title={t('title')}>
      <OwnerOnlyState />
    </Screen>
  );
};
