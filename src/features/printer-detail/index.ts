/** One printer, with its kiosk, levels, open issues and recent tasks. */
export { PrinterDetailScreen } from './screens/PrinterDetailScreen';
