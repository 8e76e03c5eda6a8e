import { ChooseFileStep } from './ChooseFileStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { useTillImport } from './useTillImport';

export function TillImportScreen() {
  const { file, result, readError, progress, pickFile, changeMapping, confirmImport, resetImport } =
    useTillImport();

  if (result) return <ResultStep file={file} result={result} onUndone={resetImport} />;
  if (!file) return <ChooseFileStep error={readError} progress={progress} onPickFile={pickFile} />;
  return (
    <PreviewStep
      file={file}
      progress={progress}
      onPickFile={pickFile}
      onChangeMapping={changeMapping}
      onConfirm={confirmImport}
    />
  );
}
