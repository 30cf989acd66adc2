import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components/ui/section';
import { SegmentedControl } from '../../../components/ui/segmented-control';
import type { ConventionQuestion, Conventions, DecimalMark } from '../parser/import-types';

type Choice = Conventions[keyof Conventions];

export const CONVENTION_LABEL_KEYS = {
  dmy: 'import.choice.dayFirst',
  mdy: 'import.choice.monthFirst',
  ymd: 'import.choice.yearFirst',
  km: 'units.name.km',
  mi: 'units.name.mi',
  L: 'units.name.L',
  galUS: 'units.name.galUS',
  galUK: 'import.choice.ukGallons',
  kWh: 'units.symbol.kWh',
} as const satisfies Record<Exclude<Choice, DecimalMark>, ParseKeys>;

interface ConventionPickerProps {
  question: ConventionQuestion;
  conventions: Partial<Conventions>;
  onAnswer: (answer: Partial<Conventions>) => void;
}

export function ConventionPicker({
  question: { kind, choices, example },
  conventions,
  onAnswer,
}: ConventionPickerProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`import.question.${kind}`, { example });

  function getLabel(choice: Choice): string {
    if (choice !== '.' && choice !== ',') return t(CONVENTION_LABEL_KEYS[choice]);
    return example.includes(choice) ? t('import.choice.decimals') : t('import.choice.thousands');
  }

  return (
    <Section title={title}>
      <SegmentedControl
        accessibilityLabel={title}
        options={choices.map((value) => ({ value, label: getLabel(value) }))}
        columnCount={choices.length === 3 ? 3 : 2}
        value={conventions[kind] ?? null}
        onChange={(value) => onAnswer({ [kind]: value })}
      />
    </Section>
  );
}
