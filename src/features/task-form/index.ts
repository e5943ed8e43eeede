/** The forms in which a lead creates and edits tasks. */
export { EditTaskScreen } from './screens/EditTaskScreen';
export { NewTaskScreen } from './screens/NewTaskScreen';
