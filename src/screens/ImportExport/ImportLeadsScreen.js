import { ImportFileStep } from './ImportFileStep';
import { ImportProgressStep } from './ImportProgressStep';
import { ImportReviewStep } from './ImportReviewStep';
import { useImportFile } from './useImportFile';
import { useImportRun } from './useImportRun';

export function ImportLeadsScreen() {
  const { file, isReading, errorMessage, chooseFile, clearFile } = useImportFile();
  if (file) {
    return <FileImport file={file} onChangeFile={clearFile} />;
  }
  return <ImportFileStep isReading={isReading} errorMessage={errorMessage} onChoose={chooseFile} />;
}

function FileImport({ file, onChangeFile }) {
  const { run, isFinished, startImport, resumeImport } = useImportRun(file.preview);
  if (run) {
    return (
      <ImportProgressStep file={file} run={run} isFinished={isFinished} onResume={resumeImport} />
    );
  }
  return <ImportReviewStep file={file} onChangeFile={onChangeFile} onStart={startImport} />;
}
