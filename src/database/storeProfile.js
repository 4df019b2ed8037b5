import { runWrite } from './changes';
import { pickChangedFields } from './rows';

/** Returns the `stores` row, or null before the first download. */
export const getStoreProfile = database => database.get('SELECT * FROM stores');

/** Saves the `fields` that differ from the stored profile. */
export const updateStoreProfile = (context, fields) =>
  runWrite(context, async write => {
    const edit = pickChangedFields(await getStoreProfile(write.tx), fields);
    if (edit) {
      await write.commit('store.update', { stores: [edit] });
    }
  });
