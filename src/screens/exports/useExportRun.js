import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services';
import { useConfirm } from '../../widgets';

import { describeGap } from './exportGaps';

/**
 * Runs one export at a time. `startExport(loadPlan)` takes a function from an `AbortSignal` to an
 * `ExportPlan`. `progress` is null when idle, and has no `kind` until the first file starts.
 * `failure` holds the last `error` and a `retry` function. `resetExport` cancels the export, as does
 * unmounting.
 */
export const useExportRun = () => {
  const { t } = useTranslation('exports');
  const { share } = useServices();
  const confirm = useConfirm();
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);
  const controllerRef = useRef(null);

  const resetExport = useCallback(() => {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setProgress(null);
    setFailure(null);
  }, []);
  useEffect(() => resetExport, [resetExport]);

  const confirmGaps = gaps =>
    confirm({
      title: t('incomplete.title'),
      message: gaps.map(gap => describeGap(gap, t)).join('\n\n'),
      confirmLabel: t('incomplete.confirm'),
    });

  const shareFiles = async (loadPlan, signal) => {
    const { files, gaps, mimeType } = await loadPlan(signal);
    if (signal.aborted || (gaps.length > 0 && !(await confirmGaps(gaps)))) {
      return;
    }
    const isIncomplete = gaps.some(gap => gap.isCertain);
    const uris = [];
    for (const [index, { kind, create }] of files.entries()) {
      const onProgress = fileFraction => {
        // Progress events are throttled, so one can arrive after its file is complete.
        if (!signal.aborted && uris.length === index) {
          const fraction = (index + 1 + fileFraction) / (files.length + 1);
          setProgress({ kind, fileNumber: index + 1, fileCount: files.length, fraction });
        }
      };
      onProgress(0);
      uris.push(await create({ signal, isIncomplete, onProgress }));
    }
    if (!signal.aborted) {
      await (uris.length === 1
        ? share.shareFile({ uri: uris[0], mimeType })
        : share.shareFiles({ uris, mimeType }));
    }
  };

  const startExport = async loadPlan => {
    if (controllerRef.current) {
      return;
    }
    const controller = new AbortController();
    controllerRef.current = controller;
    setFailure(null);
    setProgress({ fraction: 0 });
    const [{ status, reason }] = await Promise.allSettled([
      shareFiles(loadPlan, controller.signal),
    ]);
    if (!controller.signal.aborted) {
      resetExport();
      if (status === 'rejected') {
        setFailure({ error: reason, retry: () => startExport(loadPlan) });
      }
    }
  };

  return { progress, failure, startExport, resetExport };
};
