import { pullChanges, type PullResponse } from '@/services/api/sync-api';
import { decodeRows } from '@/services/api/wire-format';

import type { AdaptiveBatchSize } from './adaptive-batch-size';
import { assertEpoch } from './recovery';
import type { SyncContext } from './sync-context';

/** Pulls pages until the phone is current. Returns the last page. */
export async function pullAllPages(
  context: SyncContext,
  pageSize: AdaptiveBatchSize,
): Promise<PullResponse> {
  const { api, database, installationId } = context;
  let page: PullResponse;
  do {
    const since = database.getCursor();
    const limit = pageSize.value;
    page = await pageSize.measureRequest(
      limit,
      () => pullChanges(api, { installationId, since, limit }),
      ({ hasMore }) => hasMore,
    );
    assertEpoch(database, page.epoch);
    database.storeServerRows(decodeRows(page.rows));
    database.metadata.set('cursor', page.cursor);
    await context.onSessionUpdate({ role: page.role, renewedToken: page.renewedToken });
  } while (page.hasMore);
  return page;
}
