export {
  consumeRateLimit,
  deleteExpiredCounters,
  eraseCounters,
  refundRateLimit,
  type RateLimit,
} from './counters';
