import { getDocumentAsync } from 'expo-document-picker';

/** Uses the browser's file input, and a download in place of the share sheet. */
export const files = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets) {
      return null;
    }
    const [{ name, size, file }] = assets;
    return { name, size, formDataPart: file };
  },

  async shareCsvDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
