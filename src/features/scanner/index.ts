/** Reads the serial on a printer's label with the camera. */
export { ScannerModal } from './components/ScannerModal';
