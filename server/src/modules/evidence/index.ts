export { compactClosedEvidence } from './compactEvidence';
export { insertRecord } from './insertRecord';
export { insertSyncedRecords } from './insertSyncedRecords';
export { getLateTotalsByDate } from './lateDays';
export { isVerified, listEvidenceRecords, type EvidenceRecord } from './records';
export { registerEvidenceRoutes } from './routes';
export { createSourceLimitError } from './sourceLimit';
export { saveSyncTime } from './syncTimes';
export { eraseEvidence, exportEvidence } from './userData';
export {
  hasPendingRecords,
  listUserIdsWithPendingRecords,
  verifyPendingRecords,
} from './verifyRecords';
