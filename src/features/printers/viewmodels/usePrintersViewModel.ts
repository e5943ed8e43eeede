/** State and handlers of the Printers tab. */
import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { useListSync } from '../../../shared/hooks/useListSync';
import { useSortedPrinters } from '../../../shared/hooks/useSortedRows';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import {
  useHasPermission,
  useProfile,
} from '../../../shared/store/sessionStore';
import { searchPrinters } from '../../../shared/utils/printers';
import { formatPrinterCount, groupPrinters } from '../utils/printerList';

export type PrintersViewModel = ReturnType<typeof usePrintersViewModel>;

export function usePrintersViewModel() {
  const navigation = useStackNavigation();
  const { organization } = useProfile();
  const loadState = useListSync();
  const printers = useSortedPrinters();
  const [query, setQuery] = useState('');

  const sections = useMemo(
    () => groupPrinters(searchPrinters(printers, query)),
    [printers, query],
  );
  const countText = useMemo(() => formatPrinterCount(printers), [printers]);
  const hasPrinters = printers.length > 0;

  return {
    ...loadState,
    subtitle: hasPrinters ? countText : organization.name,
    hasPrinters,
    sections,
    query,
    setQuery,
    canScan: useHasPermission('scan_printers'),
    canAddPrinter: useHasPermission('manage_organization'),
    addPrinter: () => navigation.navigate('AdminPrinterForm'),
    openPrinter: useCallback(
      (printerId: string) => {
        Keyboard.dismiss();
        navigation.navigate('PrinterDetail', { printerId });
      },
      [navigation],
    ),
  };
}
