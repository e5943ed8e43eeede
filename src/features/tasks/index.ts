/** The technician's task tabs, and the list parts that the Team tab reuses. */
export { PriorityFilterChip } from './components/taskFilterChips';
export { TaskCard } from './components/TaskCard';
export { TaskList } from './components/TaskList';
export { AvailableScreen } from './screens/AvailableScreen';
export { MyTasksScreen } from './screens/MyTasksScreen';
export { useClaimTask } from './viewmodels/useClaimTask';
export { useTaskCount } from './viewmodels/useTaskCount';
export { useTaskList } from './viewmodels/useTaskList';
