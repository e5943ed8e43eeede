export { TaskDetailScreen } from './screens/TaskDetailScreen';
