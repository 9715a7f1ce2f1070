import { useState } from 'react';
import { usePreviewImportMutation } from '../../api/importsApi';
import { useServices } from '../../hooks/useServices';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const FILE_SIZE_MESSAGE = 'This file is over 10 MB. Split it into smaller files.';
const UPLOAD_FAILURE_MESSAGE = 'Couldn’t send the file. Check your signal and try again.';

/** Picks a file and has the server read it. `file` is then `{name, preview}`. */
export function useImportFile() {
  const { files } = useServices();
  const [previewImport, { isLoading: isReading }] = usePreviewImportMutation();
  const [file, setFile] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  async function chooseFile() {
    setErrorMessage(null);
    try {
      const pickedFile = await files.pickFile();
      if (pickedFile?.size > MAX_FILE_BYTES) {
        setErrorMessage(FILE_SIZE_MESSAGE);
      } else if (pickedFile) {
        const preview = await previewImport(pickedFile.formDataPart).unwrap();
        setFile({ name: pickedFile.name, preview });
      }
    } catch (error) {
      setErrorMessage(error.status ? error.message : UPLOAD_FAILURE_MESSAGE);
    }
  }

  return { file, isReading, errorMessage, chooseFile, clearFile: () => setFile(null) };
}
