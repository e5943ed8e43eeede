/** Completed and cancelled tasks, and the cache that shows them offline. */
export { HistoryScreen } from './screens/HistoryScreen';
export { historyCache } from './store/historyStore';
export { useHistoryCacheUpdates } from './viewmodels/useHistoryCacheUpdates';
