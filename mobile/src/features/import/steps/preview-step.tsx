import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/button';
import { StackScreen } from '../../../components/ui/stack-screen';
import type { ImportOptions } from '../parser/import-types';
import { listOpenQuestions } from '../parser/parse-rows';
import type { ImportChoices } from '../plan/plan-import';
import { ConventionPicker } from '../preview/convention-picker';
import { CurrencyBanner } from '../preview/currency-banner';
import { PlanRows } from '../preview/plan-rows';
import { PreviewHeading } from '../preview/preview-heading';
import { RowErrorList } from '../preview/row-error-list';
import { SummaryCard } from '../preview/summary-card';
import { VehicleChanges } from '../preview/vehicle-changes';
import type { ImportPreview } from '../use-import-preview';

interface PreviewStepProps {
  fileName: string;
  preview: ImportPreview;
  /** True while `preview` does not yet reflect the latest answers, choices or stored data. */
  isRefreshing: boolean;
  answers: ImportOptions;
  choices: ImportChoices;
  onAnswer: (answer: ImportOptions) => void;
  onChoose: (choice: Partial<ImportChoices>) => void;
  onBack: () => void;
  onPickFile: () => void;
  onImport: () => void;
}

/** Shows figures only once every question is answered, because they would rest on a guess. */
export function PreviewStep({
  fileName,
  preview,
  isRefreshing,
  answers,
  choices,
  onAnswer,
  onChoose,
  onBack,
  onPickFile,
  onImport,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { file, plan } = preview;
  const { subject, count } = plan.summary;
  const questions = file.questions.filter((question) => question.kind !== 'columns');
  const isAnswered = listOpenQuestions(file, answers).length === 0;

  const footer =
    isAnswered && count === 0 ? (
      <Button label={t('import.chooseAnotherFile')} isBusy={isRefreshing} onPress={onPickFile} />
    ) : (
      <Button
        label={
          isAnswered ? t(`import.submit.${subject}`, { count }) : t('import.submit.unanswered')
        }
        isDisabled={!isAnswered}
        isBusy={isAnswered && isRefreshing}
        onPress={onImport}
      />
    );

  return (
    <StackScreen title={t('import.title')} isScrollable={false} footer={footer} onBack={onBack}>
      <RowErrorList rowErrors={isAnswered ? plan.rowErrors : []}>
        <PreviewHeading fileName={fileName} preview={preview} showsPeriod={isAnswered} />
        {questions.map((question) => (
          <ConventionPicker
            key={question.kind}
            question={question}
            conventions={answers}
            onAnswer={onAnswer}
          />
        ))}
        {isAnswered && (
          <>
            {count > 0 && <SummaryCard summary={plan.summary} />}
            <CurrencyBanner currencies={plan.summary.currencies} />
            <PlanRows preview={preview} choices={choices} onAnswer={onAnswer} onChoose={onChoose} />
            <VehicleChanges plan={plan} />
          </>
        )}
      </RowErrorList>
    </StackScreen>
  );
}
