import { useEffect, useEffectEvent } from 'react';

import { ChooseFileStep } from './ChooseFileStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { useTillImport } from './useTillImport';

/** The route parameter `shouldPickFile` opens the file picker, once each time that it is set. */
export function TillImportScreen({ navigation, route }) {
  const { file, result, readError, progress, pickFile, changeMapping, confirmImport, resetImport } =
    useTillImport();
  const shouldPickFile = route.params?.shouldPickFile;

  const handlePickRequest = useEffectEvent(() => {
    navigation.setParams({ shouldPickFile: false });
    pickFile();
  });
  useEffect(() => {
    if (shouldPickFile) handlePickRequest();
  }, [shouldPickFile]);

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
