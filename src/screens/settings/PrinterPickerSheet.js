import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOnForeground } from '../../hooks/useOnForeground';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../services';
import {
  AppText,
  BottomSheet,
  Button,
  Card,
  EmptyState,
  ListRow,
  LoadingState,
  PermissionDeniedState,
} from '../../widgets';

const PrinterList = ({ onSelect }) => {
  const { t } = useTranslation('settings');
  const services = useServices();
  const [result, setResult] = useState(null);
  const [findPrinters, isSearching] = useAsyncAction(
    async () => setResult({ printers: await services.printer.listPrinters() }),
    { onError: () => setResult({ isBluetoothOff: true }) }
  );
  useEffect(() => {
    findPrinters();
  }, [findPrinters]);
  // Users leave the app to switch Bluetooth on or to pair the printer.
  useOnForeground(findPrinters);

  if (!result || isSearching) {
    return <LoadingState message={t('printer.searching')} />;
  }
  const retryProps = {
    actionIcon: 'refresh',
    actionLabel: t('printer.searchAgain'),
    onAction: findPrinters,
  };
  if (result.isBluetoothOff) {
    return (
      <EmptyState
        icon="bluetooth-off"
        title={t('printer.bluetoothOff')}
        message={t('printer.bluetoothOffMessage')}
        {...retryProps}
      />
    );
  }
  if (result.printers.length === 0) {
    return (
      <EmptyState
        icon="printer-search"
        title={t('printer.noneFound')}
        message={t('printer.pairingHint')}
        {...retryProps}
      />
    );
  }
  return (
    <>
      <Card isFlush>
        {result.printers.map(printer => (
          <ListRow
            key={printer.address}
            hasChevron
            icon="bluetooth"
            title={printer.name}
            subtitle={printer.address}
            onPress={() => onSelect(printer)}
          />
        ))}
      </Card>
      <AppText
        variant="small"
        color="secondaryText"
      >{`${t('printer.notListed')} ${t('printer.pairingHint')}`}</AppText>
      <Button
        variant="outline"
        icon="refresh"
        label={t('printer.searchAgain')}
        onPress={findPrinters}
      />
    </>
  );
};

/** Asks for the Bluetooth permission, then lists the devices to print on. Open while mounted. */
export const PrinterPickerSheet = ({ onSelect, onClose }) => {
  const { t } = useTranslation('settings');
  const { status, request } = usePermission('bluetooth', { isRequestedOnMount: true });
  return (
    <BottomSheet isTall title={t('printer.choose')} onClose={onClose}>
      {status === null && <LoadingState />}
      {status === 'granted' && <PrinterList onSelect={onSelect} />}
      {(status === 'denied' || status === 'blocked') && (
        <PermissionDeniedState
          icon="bluetooth"
          title={t('printer.permissionTitle')}
          message={t('printer.permissionMessage')}
          status={status}
          onRequest={request}
        />
      )}
    </BottomSheet>
  );
};
