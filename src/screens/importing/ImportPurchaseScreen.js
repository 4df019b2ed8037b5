import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listParsedBills, preparePurchaseFile } from '../../database/importing/purchaseImport';
import { useStoreContext } from '../../hooks/useStoreContext';
import { checkPurchaseLayout } from '../../importing/purchaseLayout';
import { RouteName } from '../../navigation/routeNames';
import { Banner, Card, SwitchRow } from '../../widgets';

import { BillsStep } from './BillsStep';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { ProgressStep } from './ProgressStep';
import { useBackStep } from './useBackStep';
import { useImportTask } from './useImportTask';
import { useTablePicker } from './useTablePicker';

const TONES_BY_CHECK = { verified: 'success', unverified: 'neutral', failed: 'warning' };

const ArithmeticNotice = ({ layout }) => {
  const { t } = useTranslation('importing');
  const result = useMemo(() => checkPurchaseLayout(layout), [layout]);
  return <Banner tone={TONES_BY_CHECK[result]} message={t(`columns.${result}`)} />;
};

/** Opens a distributor's file in the purchase editor. It asks about the columns only if they are ambiguous. */
export const ImportPurchaseScreen = ({ navigation }) => {
  const { t } = useTranslation('importing');
  const { database } = useStoreContext();
  const { task, error, runTask, cancelTask, clearError } = useImportTask();
  const [isColumnCheckForced, setIsColumnCheckForced] = useState(false);
  const [file, setFile] = useState(null);
  const [bills, setBills] = useState(null);

  const openBills = preparedFile => {
    const parsedBills = listParsedBills(preparedFile);
    if (parsedBills.length === 1) {
      navigation.replace(RouteName.PURCHASE_EDITOR, { parsedBill: parsedBills[0] });
    } else {
      setBills(parsedBills);
    }
  };

  const pickFile = useTablePicker(runTask, async ({ name, sheets }) => {
    const preparedFile = { name, ...(await preparePurchaseFile(database, sheets)) };
    setFile(preparedFile);
    if (preparedFile.isCertain && !isColumnCheckForced) {
      openBills(preparedFile);
    }
  });

  const showPreviousStep = () => {
    clearError();
    (bills ? setBills : setFile)(null);
  };
  useBackStep(task ? cancelTask : file && showPreviousStep);

  if (task) {
    return <ProgressStep kind="purchase" task={task} onCancel={cancelTask} />;
  }
  if (bills) {
    return (
      <BillsStep
        fileName={file.name}
        bills={bills}
        onOpen={parsedBill => navigation.push(RouteName.PURCHASE_EDITOR, { parsedBill })}
      />
    );
  }
  if (file) {
    return (
      <ColumnsStep
        file={file}
        error={error}
        notice={<ArithmeticNotice layout={file.layout} />}
        actionLabel={t('columns.openBill')}
        onChange={nextFile => {
          clearError();
          setFile(nextFile);
        }}
        onConfirm={() => runTask('reading', () => openBills(file))}
      />
    );
  }
  return (
    <FileStep kind="purchase" error={error} onPickFile={pickFile}>
      <Card>
        <SwitchRow
          label={t('start.checkColumns')}
          description={t('start.checkColumnsHint')}
          value={isColumnCheckForced}
          onChange={setIsColumnCheckForced}
        />
      </Card>
    </FileStep>
  );
};
