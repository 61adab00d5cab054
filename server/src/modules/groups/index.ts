export { correctNewGroup, deleteGroup, insertGroup, type NewGroup } from './groupChanges';
export { getGroupRow, runOwnerTransaction, type OwnerRequest } from './groupRows';
export { assertCanJoin, findInvite } from './inviteChecks';
export {
  addMembership,
  endMembership,
  isActiveMember,
  listActiveGroupIds,
  publishMembersChanged,
} from './memberships';
export { replaceAllSuspendedOwners, replaceSuspendedOwners } from './ownership';
export { getGroup, selectGroups, toGroup } from './queries';
export { registerGroupRoutes } from './routes';
export { getLatestMemberDate } from './targets';
export { clearGroupImages, eraseMemberships, exportMemberships, listAllGroupIds } from './userData';
