import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { postStore } from '../../../api/storeApi';
import { saveFile } from '../../../database/files';
import { updateStoreProfile } from '../../../database/storeProfile';
import { getGstinStateCode } from '../../../domain/gst';
import { createId } from '../../../domain/ids';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../services';
import { selectUser, storeAdded } from '../../../slices/session';
import { createStoreContext } from '../../../sync/storeFiles';
import { createSyncClient } from '../../../sync/syncClient';

/** Returns the function that creates one store and opens it. It can be retried after an error. */
export const useCreateStore = () => {
  const services = useServices();
  const { api, storeFiles } = useRuntime();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const [id] = useState(createId);

  return async ({ logo, ...fields }) => {
    const details = { ...fields, stateCode: getGstinStateCode(fields.gstin) };
    const store = await postStore(api, { id, ...details });
    const storeFile = await storeFiles.open(id);
    await createSyncClient({ storeFile, api, services }).synchronize();

    const context = createStoreContext(storeFile, {
      id: user.id,
      name: user.name,
      role: store.role,
    });
    const logoFileId = logo && (await saveFile(context, logo));
    // After a lost response the server holds the details of the first attempt.
    await updateStoreProfile(context, { ...details, logoFileId });
    dispatch(storeAdded({ ...store, name: details.name }));
  };
};
