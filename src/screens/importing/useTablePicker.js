import { toByteArray } from 'base64-js';

import { assertFileSize } from '../../importing/limits';
import { throwIfCancelled } from '../../importing/steps';
import { readTableFile } from '../../importing/tableFile';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services';

/** Returns a function that lets the user pick a file, and calls `onRead({name, sheets})`. */
export const useTablePicker = (runTask, onRead) => {
  const { documentPicker, files } = useServices();
  const [pickTable] = useAsyncAction(async () => {
    const file = await documentPicker.pickDocument();
    if (file) {
      await runTask('reading', async ({ signal }) => {
        assertFileSize(file.sizeBytes);
        const sheets = await readTableFile(toByteArray(await files.readBase64(file.uri)));
        throwIfCancelled(signal);
        await onRead({ name: file.name, sheets });
      });
    }
  });
  return pickTable;
};
