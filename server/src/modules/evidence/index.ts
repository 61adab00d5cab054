export { insertRecord } from './insertRecord';
export { isVerified, listEvidenceRecords, type EvidenceRecord } from './records';
export { registerEvidenceRoutes } from './routes';
export { eraseEvidence, exportEvidence } from './userData';
export {
  hasPendingRecords,
  listUserIdsWithPendingRecords,
  verifyPendingRecords,
} from './verifyRecords';
