/** The lead's Team tab, and the sheets that choose an assignee. */
export { AssignSheet } from './components/AssignSheet';
export { MemberPickerSheet } from './components/MemberPickerSheet';
export { TeamScreen } from './screens/TeamScreen';
export { useMembers } from './viewmodels/useMembers';
