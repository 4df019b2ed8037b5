import { fetchChangesPage, fetchHistoryPage } from '../api/syncApi';
import { listUnacknowledgedChanges } from '../database/changeQueue';
import { refreshDerivedTables } from '../database/derivedTables';
import { upsertRows } from '../database/rows';
import { getSyncState, updateSyncState } from '../database/syncState';

import { overlayLocalChanges } from './overlay';

const DEFAULT_CHECKPOINT_INTERVAL = 1000;
// Each page rewrites much of the indexes by batch. Rarer checkpoints copy them fewer times.
const DOWNLOAD_CHECKPOINT_INTERVAL = 10_000;

/** The `stores` row also shows a prefix that the server may yet refuse, so numbering uses this. */
const recordAcceptedPrefix = (tx, { columns, values: [store] }) =>
  updateSyncState(tx, { acceptedInvoicePrefix: store[columns.indexOf('invoicePrefix')] });

/** Writes a page's rows. Tables and columns that only a newer app version has are skipped. */
const writePage = async (tx, rowsByTable) => {
  const tables = Object.keys(rowsByTable);
  if (tables.length === 0) {
    return;
  }
  if (rowsByTable.stores) {
    await recordAcceptedPrefix(tx, rowsByTable.stores);
  }
  overlayLocalChanges(rowsByTable, await listUnacknowledgedChanges(tx));
  for (const table of tables) {
    await upsertRows(tx, table, rowsByTable[table]);
  }
  await refreshDerivedTables(tx, tables);
};

/** Sets the size of the write-ahead log at which a commit copies it into the database file. */
const setCheckpointInterval = (database, logPageCount) =>
  database.run(`PRAGMA wal_autocheckpoint = ${logPageCount}`);

/**
 * Commits pages until the last one or until `commitPage` returns false. The next page downloads
 * while the current one is written.
 */
const commitPages = async (firstPage, fetchPage, commitPage) => {
  let pendingPage = firstPage;
  while (pendingPage) {
    const page = await pendingPage;
    pendingPage = page.hasMore ? fetchPage(page.cursor) : null;
    // The rejection is handled by the next iteration, if there is one.
    pendingPage?.catch(() => {});
    if (!(await commitPage(page))) {
      return;
    }
  }
};

const downloadPages = async (database, firstCursor, fetchPage, commitPage) => {
  const firstPage = await fetchPage(firstCursor);
  if (!firstPage.hasMore) {
    await commitPage(firstPage);
    return;
  }
  await setCheckpointInterval(database, DOWNLOAD_CHECKPOINT_INTERVAL);
  try {
    await commitPages(firstPage, fetchPage, commitPage);
  } finally {
    await setCheckpointInterval(database, DEFAULT_CHECKPOINT_INTERVAL);
    await database.run('PRAGMA wal_checkpoint(TRUNCATE)');
  }
};

/** An edit must follow every edit that it could have seen, and this device's own unsent edits. */
const advanceEditClock = (tx, serverTime) =>
  tx.run(
    `UPDATE syncState SET lastEditedAt = max(?, (
       SELECT coalesce(max(editedAt), 0) FROM pendingChanges WHERE status = 'pending'
     ))`,
    [serverTime]
  );

/** Downloads the rows written since the cursor. On a new device these are the catalogue. */
export const pullChanges = async ({ api, scope, database, clock, onDownloadProgress }) => {
  const { cursor, historyBoundary } = await getSyncState(database);
  let expectedCursor = cursor;
  await downloadPages(
    database,
    cursor,
    since => fetchChangesPage(api, scope, { since, historyBoundary }),
    page =>
      database.transaction(async tx => {
        // Discarding a change rewinds the cursor, and requests the sync that continues from there.
        if ((await getSyncState(tx)).cursor !== expectedCursor) {
          return false;
        }
        expectedCursor = page.cursor;
        await writePage(tx, page.rows);
        await updateSyncState(tx, { cursor: page.cursor });
        onDownloadProgress?.(page.cursor / page.latestSequence);
        if (!page.hasMore) {
          await updateSyncState(tx, {
            isCatalogueReady: true,
            lastSyncedAt: page.serverTime,
            clockOffsetMs: clock.setServerTime(page.serverTime),
          });
          await advanceEditClock(tx, page.serverTime);
        }
        return true;
      })
  );
};

/** Downloads older documents, newest first, until done or until `shouldYield` returns true. */
export const pullHistory = async ({ api, scope, database, shouldYield }) => {
  const { historyCursor } = await getSyncState(database);
  if (historyCursor === 0) {
    return;
  }
  await downloadPages(
    database,
    historyCursor,
    until => fetchHistoryPage(api, scope, until),
    async page => {
      await database.transaction(async tx => {
        await writePage(tx, page.rows);
        await updateSyncState(tx, { historyCursor: page.cursor });
      });
      return !shouldYield();
    }
  );
};
