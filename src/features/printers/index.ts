/** The searchable list of the organization's printers. */
export { PrintersScreen } from './screens/PrintersScreen';
