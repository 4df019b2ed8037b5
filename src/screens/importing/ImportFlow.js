import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { activateImport } from '../../database/importing/activation';
import { stageCatalogueCopy } from '../../database/importing/catalogueImport';
import { stageCustomerImport } from '../../database/importing/customerImport';
import { clearStagedImport } from '../../database/importing/staging';
import { stageStockImport } from '../../database/importing/stockImport';
import { useStoreContext } from '../../hooks/useStoreContext';
import { detectLayouts } from '../../importing/layout';

import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';
import { SourceStoreStep } from './SourceStoreStep';
import { useBackStep } from './useBackStep';
import { useImportTask } from './useImportTask';
import { useSourceDatabase } from './useSourceDatabase';
import { useTablePicker } from './useTablePicker';

const STAGE_FUNCTIONS = { stock: stageStockImport, customers: stageCustomerImport };

/** One import of `kind`: its source, a file's columns, the preview and the result. */
export const ImportFlow = ({ kind }) => {
  const { t } = useTranslation('importing');
  const context = useStoreContext();
  const { database } = context;
  const openSourceDatabase = useSourceDatabase();
  const { task, error, runTask, cancelTask, clearError } = useImportTask();
  const [file, setFile] = useState(null);
  const [preview, setPreview] = useState(null);
  const [isActivated, setIsActivated] = useState(false);

  useEffect(
    () => () => {
      // The database may be closed by now. The next import clears the table too.
      clearStagedImport(database).catch(() => {});
    },
    [database]
  );

  const pickFile = useTablePicker(runTask, ({ name, sheets }) => {
    const layouts = detectLayouts(sheets, kind);
    setFile({ name, layouts, layout: layouts[0] });
  });

  const stageFile = () =>
    runTask('staging', async stepOptions => {
      const summary = await STAGE_FUNCTIONS[kind](context, file.layout, stepOptions);
      setPreview({ sourceName: file.name, summary });
    });

  const stageCatalogue = store =>
    runTask('downloading', async stepOptions => {
      const sourceDatabase = await openSourceDatabase(store.id, stepOptions);
      const summary = await stageCatalogueCopy(context, sourceDatabase, stepOptions);
      setPreview({ sourceName: store.name, summary });
    });

  const activate = () =>
    runTask('activating', async stepOptions => {
      await activateImport(context, preview.summary, stepOptions);
      setFile(null);
      setIsActivated(true);
    });

  const showPreviousStep = () => {
    clearError();
    (preview ? setPreview : setFile)(null);
  };
  const hasPreviousStep = !isActivated && Boolean(preview ?? file);
  useBackStep(task ? cancelTask : hasPreviousStep && showPreviousStep);

  if (task) {
    return <ProgressStep kind={kind} task={task} onCancel={cancelTask} />;
  }
  if (isActivated) {
    return <ResultStep kind={kind} summary={preview.summary} />;
  }
  if (preview) {
    return <PreviewStep kind={kind} {...preview} error={error} onConfirm={activate} />;
  }
  if (file) {
    return (
      <ColumnsStep
        file={file}
        error={error}
        actionLabel={t('columns.preview')}
        onChange={nextFile => {
          clearError();
          setFile(nextFile);
        }}
        onConfirm={stageFile}
      />
    );
  }
  return kind === 'catalogue' ? (
    <SourceStoreStep error={error} onSelect={stageCatalogue} />
  ) : (
    <FileStep kind={kind} error={error} onPickFile={pickFile} />
  );
};
