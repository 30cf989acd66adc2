import type { ReactElement } from 'react';

import { ImportFlow } from './import-flow';
import { FailureStep } from './steps/failure-step';
import { ProgressStep } from './steps/progress-step';
import { StartStep } from './steps/start-step';
import { usePickImportFile } from './use-pick-import-file';

export function ImportScreen(): ReactElement {
  const { pickMutation, progress } = usePickImportFile();
  const { mutate: pickFile, data: file, error } = pickMutation;

  if (progress !== null) return <ProgressStep phase="reading" progress={progress} />;
  if (error) return <FailureStep error={error} onBack={pickMutation.reset} onPickFile={pickFile} />;
  if (file)
    return <ImportFlow loadedFile={file} onBack={pickMutation.reset} onPickFile={pickFile} />;
  return <StartStep isPicking={pickMutation.isPending} onPickFile={pickFile} />;
}
