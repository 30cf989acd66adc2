import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components/ui/section';
import { SegmentedControl } from '../../../components/ui/segmented-control';
import type { ConventionQuestion, Conventions } from '../parser/import-types';

export const CONVENTION_LABEL_KEYS = {
  dmy: 'import.choice.dayFirst',
  mdy: 'import.choice.monthFirst',
  ymd: 'import.choice.yearFirst',
  '.': 'import.choice.decimalPoint',
  ',': 'import.choice.decimalComma',
  km: 'units.name.km',
  mi: 'units.name.mi',
  L: 'units.name.L',
  galUS: 'units.name.galUS',
  galUK: 'import.choice.ukGallons',
  kWh: 'units.symbol.kWh',
} as const satisfies Record<Conventions[keyof Conventions], ParseKeys>;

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
  return (
    <Section title={title}>
      <SegmentedControl
        accessibilityLabel={title}
        options={choices.map((value) => ({ value, label: t(CONVENTION_LABEL_KEYS[value]) }))}
        value={conventions[kind] ?? null}
        onChange={(value) => onAnswer({ [kind]: value })}
      />
    </Section>
  );
}
