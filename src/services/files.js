import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const files = {
  /** Resolves to `{name, size, formDataPart}`, or to null if the user cancels. */
  async pickFile() {
    // Android providers report a CSV file under many media types, so the picker has no filter.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) {
      return null;
    }
    const [{ name, size, uri, mimeType = 'application/octet-stream' }] = assets;
    return { name, size, formDataPart: { uri, name, type: mimeType } };
  },

  /** Streams the CSV file at `url` to the cache directory, then opens the share sheet. */
  async shareCsvDownload({ url, headers, fileName }) {
    const destination = new File(Paths.cache, fileName);
    const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
