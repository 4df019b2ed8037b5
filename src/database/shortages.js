import { RuleError } from '../domain/errors';
import { createId } from '../domain/ids';
import { runWrite } from './changes';

/** Notes an item that a customer asked for, unless an open shortage has its name. Returns the id. */
export const saveShortage = (context, { name, medicineId = null }) =>
  runWrite(context, async write => {
    const trimmedName = name.trim();
    if (!trimmedName) {
      throw new RuleError('billing:errors.nameRequired');
    }
    const openShortage = await write.tx.get(
      'SELECT id FROM shortages WHERE resolvedAt IS NULL AND name = ? COLLATE NOCASE',
      [trimmedName]
    );
    if (openShortage) {
      return openShortage.id;
    }
    const id = createId();
    await write.commit('shortage.save', {
      shortages: [{ id, name: trimmedName, medicineId, ...write.stamp, resolvedAt: null }],
    });
    return id;
  });

export const listOpenShortages = database =>
  database.all('SELECT * FROM shortages WHERE resolvedAt IS NULL ORDER BY createdAt');

export const dismissShortage = (context, { shortageId }) =>
  runWrite(context, write =>
    write.commit('shortage.save', { shortages: [{ id: shortageId, resolvedAt: write.now }] })
  );
