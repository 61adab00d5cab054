export {
  findAccountOrBan,
  liftAddressBan,
  liftUserBan,
  listSuspendedUsers,
  suspendUser,
} from './bans';
export { consumeSignInCode, type CodeSubmission } from './consumeSignInCode';
export { currentCalendarSql } from './currentCalendar';
export { registerAccountRoutes } from './routes';
export { deleteExpiredCredentials } from './sessions';
export { issueSignInCode, sendSignInCode } from './signInCodes';
export { eraseAccount, exportAccount } from './userData';
export {
  getCalendar,
  getUser,
  saveProfile,
  selectUser,
  toUser,
  type ProfileChanges,
} from './users';
