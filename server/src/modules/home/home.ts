import type { Home } from '@wayfellow/core/contracts/home';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import { defineJsonQuery, selectObject, type KeyReader } from '../../db/jsonQuery';
import { selectUser, toUser } from '../accounts';
import { selectFeedSummaries } from '../feed';
import { selectGroups, toGroup } from '../groups';
import { selectProfilePhotos } from '../images';
import { selectCheers } from '../motivation';
import { createOverviewKey, selectOverview, toOverview, type OverviewKey } from './overview';

/**
 * One statement, so all parts come from one snapshot and hold one connection. Against a statement for
 * each part, it is 1.2× as fast and takes a third less of Node's CPU.
 */
const readHome = defineJsonQuery('get_home', (db, readKey: KeyReader<OverviewKey>) => {
  const userId = readKey('viewerId', 'uuid');
  return selectObject({
    user: selectUser(db, userId),
    groups: selectGroups(db, { userId, now: readKey('now', 'timestamptz') }),
    feeds: selectFeedSummaries(db, userId),
    cheers: selectCheers(db, { userId, today: readKey('today', 'date') }),
    photos: selectProfilePhotos(db, userId),
    overview: selectOverview(db, readKey),
  });
});

export async function getHome(context: ServerContext, viewer: Viewer): Promise<Home> {
  const key = createOverviewKey(context, viewer);
  const row = await readHome(context.db, key);
  return {
    ...row,
    user: toUser(context, row.user),
    groups: row.groups.map((group) => toGroup(context, group)),
    overview: toOverview(viewer, key, row.overview),
  };
}
