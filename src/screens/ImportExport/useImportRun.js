import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useImportBatchMutation } from '../../api/importsApi';
import { buildImportBatch } from '../../lib/importRows';

const EMPTY_RESULT = { importedCount: 0, mergedCount: 0, rejectedRows: [] };

function addBatchResult(run, batch, result) {
  const rejectedRows = [...batch.rejectedRows, ...result.rejectedRows].sort(
    (first, second) => first.rowNumber - second.rowNumber,
  );
  return {
    ...run,
    idempotencyKey: randomUUID(),
    processedCount: batch.endIndex,
    importedCount: run.importedCount + result.importedCount,
    mergedCount: run.mergedCount + result.mergedCount,
    rejectedRows: [...run.rejectedRows, ...rejectedRows],
  };
}

/**
 * Sends the rows of `preview` one batch at a time, until the component unmounts. `run` is null
 * before `startImport`. A failed batch keeps its idempotency key, so it is counted once.
 */
export function useImportRun(preview) {
  const [importBatch] = useImportBatchMutation();
  const [run, setRun] = useState(null);
  const isFinished = run?.processedCount === preview.rows.length;

  useEffect(() => {
    if (!run || run.error || isFinished) return;

    const { columnMapping, ownerId, idempotencyKey, processedCount } = run;
    const batch = buildImportBatch(preview, columnMapping, processedCount);
    const request =
      batch.rows.length > 0
        ? importBatch({ ownerId, rows: batch.rows, idempotencyKey }).unwrap()
        : Promise.resolve(EMPTY_RESULT);
    request.then(
      (result) => setRun(addBatchResult(run, batch, result)),
      (error) => setRun({ ...run, error }),
    );
  }, [run, isFinished, preview, importBatch]);

  function startImport({ columnMapping, ownerId }) {
    setRun({
      ...EMPTY_RESULT,
      columnMapping,
      ownerId,
      idempotencyKey: randomUUID(),
      processedCount: 0,
    });
  }

  return { run, isFinished, startImport, resumeImport: () => setRun({ ...run, error: null }) };
}
