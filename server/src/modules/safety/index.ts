export {
  defineCaseReader,
  isAwaitingModerator,
  isEscalatedCase,
  isHiddenByModerator,
  isReviewableByModerator,
  readCaseImage,
} from './caseQueries';
export {
  deleteExpiredConsoleSessions,
  endConsoleSession,
  requestConsoleCode,
  startConsoleSession,
} from './consoleSessions';
export {
  decideCase,
  getReviewableCase,
  isRepeatedOwnerAction,
  publishCaseChange,
  recordOwnerAction,
} from './decideCase';
export { escalateCase, escalateDueCases } from './escalation';
export { ESCALATION_LABELS, sendEscalationMails } from './escalationMail';
export {
  isRepeatedAction,
  listLogEntries,
  LOG_PAGE_SIZE,
  logModeratorAction,
} from './moderationLog';
export { isReviewableByOwner } from './ownerInbox';
export { registerSafetyRoutes } from './routes';
export {
  eraseBlocks,
  eraseReports,
  exportSafetyData,
  listBlockerIds,
  listCaseGroupIds,
} from './userData';
