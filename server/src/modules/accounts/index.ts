export {
  findAccountOrBan,
  liftAddressBan,
  liftUserBan,
  listSuspendedUsers,
  suspendUser,
} from './bans';
export { registerAccountRoutes } from './routes';
export { deleteExpiredCredentials } from './sessions';
export { consumeSignInCode, issueSignInCode, sendSignInCode } from './signInCodes';
export { eraseAccount, exportAccount } from './userData';
export { getCalendar, getUser, saveProfile, type ProfileChanges } from './users';
