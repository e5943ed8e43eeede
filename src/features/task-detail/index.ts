/** Task Detail, and its placeholder for the screens that load one task. */
export { TaskPlaceholder } from './components/TaskPlaceholder';
export { TaskDetailScreen } from './screens/TaskDetailScreen';
