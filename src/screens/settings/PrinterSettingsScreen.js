import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { usePrinter } from '../../hooks/usePrinter';
import { useStoreProfile } from '../../hooks/useStoreProfile';
import { getErrorMessage } from '../../localization';
import { PAPER_ROLLS } from '../../printing/receipt/escPos';
import { buildTestPage } from '../../printing/receipt/testPage';
import { selectSettings, settingsChanged } from '../../slices/settings';
import {
  AppText,
  Banner,
  Button,
  Card,
  EmptyState,
  IconTile,
  ListRow,
  Screen,
  ScrollBody,
  SectionHeading,
  SegmentedControl,
  SwitchRow,
  useToast,
} from '../../widgets';
import { PrinterPickerSheet } from './PrinterPickerSheet';

/** This device's thermal printer, its paper width and printing on save. Changes apply at once. */
export const PrinterSettingsScreen = () => {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const store = useStoreProfile();
  const { showToast } = useToast();
  const { printer, paperWidthMm, isPrintOnSave } = useSelector(selectSettings);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [printError, setPrintError] = useState(null);
  const { printReceipt, isPrinting } = usePrinter({ onError: setPrintError });

  const changeSettings = changes => dispatch(settingsChanged(changes));
  const selectPrinter = selectedPrinter => {
    changeSettings({ printer: selectedPrinter });
    setPrintError(null);
    setIsPickerOpen(false);
  };
  const removePrinter = () => {
    changeSettings({ printer: null, isPrintOnSave: false });
    showToast(t('printer.removed', { name: printer.name }), {
      onUndo: () => changeSettings({ printer, isPrintOnSave }),
    });
  };
  const printTestPage = async () => {
    setPrintError(null);
    if (await printReceipt(buildTestPage(store, paperWidthMm))) {
      showToast(t('printer.testSent'), { tone: 'success' });
    }
  };

  const widthOptions = Object.keys(PAPER_ROLLS).map(width => ({
    value: Number(width),
    label: t(`printer.widths.${width}`),
  }));

  return (
    <Screen
      title={t('printer.title')}
      footer={
        printer && (
          <Button
            icon="printer-outline"
            label={t('printer.printTest')}
            isBusy={isPrinting}
            onPress={printTestPage}
          />
        )
      }
    >
      {printer ? (
        <ScrollBody>
          {printError && (
            <Banner
              icon="printer-off-outline"
              title={t('invoices:printer.notConnected')}
              message={getErrorMessage(printError)}
            />
          )}
          <Card isFlush>
            <ListRow
              leading={<IconTile icon="printer-outline" />}
              title={printer.name}
              subtitle={printer.address}
              trailing={
                <Button
                  isCompact
                  variant="text"
                  label={t('printer.change')}
                  onPress={() => setIsPickerOpen(true)}
                />
              }
            />
          </Card>
          <Card>
            <SwitchRow
              label={t('printer.printOnSave')}
              description={t('printer.printOnSaveHint')}
              value={isPrintOnSave}
              onChange={value => changeSettings({ isPrintOnSave: value })}
            />
          </Card>
          <SectionHeading title={t('printer.paperWidth')} />
          <SegmentedControl
            options={widthOptions}
            value={paperWidthMm}
            onChange={value => changeSettings({ paperWidthMm: value })}
          />
          <AppText variant="small" color="secondaryText">
            {t('printer.usageHint')}
          </AppText>
          <Button variant="text" label={t('printer.remove')} onPress={removePrinter} />
        </ScrollBody>
      ) : (
        <EmptyState
          icon="printer-outline"
          title={t('printer.emptyTitle')}
          message={t('printer.emptyMessage')}
          actionIcon="bluetooth"
          actionLabel={t('printer.choose')}
          onAction={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <PrinterPickerSheet onSelect={selectPrinter} onClose={() => setIsPickerOpen(false)} />
      )}
    </Screen>
  );
};
