import { useState } from 'react';

import { useLiveQuery } from './useLiveQuery';

const PAGE_LENGTH = 40;

/**
 * A live query over a list that grows as it is scrolled. `runQuery(database, {limit, offset})`
 * returns rows; `loadMore` doubles the limit, and a change of `dependencies` resets it.
 */
export const usePagedQuery = (runQuery, dependencies) => {
  const [page, setPage] = useState({ dependencies, limit: PAGE_LENGTH });
  const isSameList = dependencies.every((value, index) => value === page.dependencies[index]);
  const limit = isSameList ? page.limit : PAGE_LENGTH;

  const query = useLiveQuery(
    database => runQuery(database, { limit, offset: 0 }),
    // ESLint checks `dependencies` against `runQuery` where this hook is called.
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [limit, ...dependencies]
  );

  const loadMore = () => {
    if (query.data?.length >= limit) {
      setPage({ dependencies, limit: limit * 2 });
    }
  };
  return { ...query, loadMore };
};
