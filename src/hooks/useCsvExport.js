import dayjs from 'dayjs';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectToken } from '../redux/sessionSlice';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** `exportCsv` takes 'leads', 'knocks' or 'commission', and the route's query parameters. */
export function useCsvExport() {
  const { apiUrl, files } = useServices();
  const token = useSelector(selectToken);
  const showToast = useToast();
  const [activeExportName, setActiveExportName] = useState(null);

  async function exportCsv(exportName, params) {
    const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value));
    setActiveExportName(exportName);
    try {
      // The file bypasses the API client, which would hold all of it in memory.
      await files.shareCsvDownload({
        url: `${apiUrl}/exports/${exportName}.csv?${query}`,
        headers: { Authorization: `Bearer ${token}` },
        fileName: `sunporch-${exportName}-${dayjs().format('YYYY-MM-DD')}.csv`,
      });
    } catch {
      showToast({ tone: 'danger', message: 'Couldn’t export. Check your signal and try again.' });
    } finally {
      setActiveExportName(null);
    }
  }

  return { exportCsv, activeExportName, isExporting: activeExportName !== null };
}
