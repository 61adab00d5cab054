export { listGroupsDueForHighlights, saveHighlights } from './highlights';
export { eraseMessage, setMessageHidden } from './messageActions';
export { selectFeedSummaries } from './preferences';
export { getLatestChanges } from './readMessages';
export { registerFeedRoutes } from './routes';
export { eraseFeedData, exportFeedData } from './userData';
