import { useState, type ReactElement } from 'react';

import type { ImportOptions } from './parser/import-types';
import { DEFAULT_CHOICES } from './plan/plan-import';
import { ColumnsStep } from './steps/columns-step';
import { DoneStep } from './steps/done-step';
import { FailureStep } from './steps/failure-step';
import { PreviewStep } from './steps/preview-step';
import { ProgressStep } from './steps/progress-step';
import { useImportPreview } from './use-import-preview';
import type { LoadedFile } from './use-pick-import-file';
import { useSaveImport } from './use-save-import';

interface ImportFlowProps {
  loadedFile: LoadedFile;
  onBack: () => void;
  onPickFile: () => void;
}

/** The steps from a file that has been read to its import. */
export function ImportFlow({ loadedFile, onBack, onPickFile }: ImportFlowProps): ReactElement {
  const [answers, setAnswers] = useState<ImportOptions>({});
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const [areColumnsConfirmed, setAreColumnsConfirmed] = useState(false);
  const { state, saveImport, undoImport } = useSaveImport();
  const { previewQuery, progress } = useImportPreview({
    rows: loadedFile.rows,
    answers,
    choices,
    isEnabled: state.status === 'unsaved',
  });

  function discardColumns(): void {
    setAnswers({});
    setAreColumnsConfirmed(false);
  }

  if (state.status === 'saving') return <ProgressStep phase="saving" />;
  if (state.status !== 'unsaved') {
    return (
      <DoneStep
        summary={state.plan.summary}
        isUndoing={state.status === 'undoing'}
        onUndo={() => undoImport(state.plan)}
      />
    );
  }
  if (previewQuery.isPending) return <ProgressStep phase="checking" progress={progress} />;
  if (previewQuery.isError) {
    return (
      <FailureStep
        error={previewQuery.error}
        onBack={areColumnsConfirmed ? discardColumns : onBack}
        onPickFile={onPickFile}
      />
    );
  }

  const preview = previewQuery.data;
  const columnsQuestion = preview.file.questions.find((question) => question.kind === 'columns');
  if (columnsQuestion && !areColumnsConfirmed) {
    return (
      <ColumnsStep
        columns={columnsQuestion.columns}
        initialMapping={answers.columns ?? columnsQuestion.guess}
        onBack={onBack}
        onConfirm={(columns) => {
          setAnswers({ columns });
          setChoices(DEFAULT_CHOICES);
          setAreColumnsConfirmed(true);
        }}
      />
    );
  }

  return (
    <PreviewStep
      fileName={loadedFile.name}
      preview={preview}
      isRefreshing={previewQuery.isFetching}
      answers={answers}
      choices={choices}
      onAnswer={(answer) => setAnswers({ ...answers, ...answer })}
      onChoose={(choice) => setChoices({ ...choices, ...choice })}
      onBack={columnsQuestion ? () => setAreColumnsConfirmed(false) : onBack}
      onPickFile={onPickFile}
      onImport={() => saveImport(preview.plan)}
    />
  );
}
