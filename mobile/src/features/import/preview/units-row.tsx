import { DISTANCE_UNITS } from '@tankwatt/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/button';
import { Sheet } from '../../../components/ui/sheet';
import { ValueRow } from '../../../components/ui/value-row';
import type { ConventionQuestion, Conventions } from '../parser/import-types';
import { FILE_QUANTITY_UNITS } from '../values/unit-text';
import { CONVENTION_LABEL_KEYS, ConventionPicker } from './convention-picker';

const UNIT_QUESTIONS: ConventionQuestion[] = [
  { kind: 'distanceUnit', choices: [...DISTANCE_UNITS], example: '' },
  { kind: 'quantityUnit', choices: FILE_QUANTITY_UNITS, example: '' },
];

interface UnitsRowProps {
  conventions: Conventions;
  onAnswer: (answer: Partial<Conventions>) => void;
}

export function UnitsRow({ conventions, onAnswer }: UnitsRowProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('import.preview.units');
  const { distanceUnit, quantityUnit } = conventions;
  const unitNames = [distanceUnit, quantityUnit].map((unit) => t(CONVENTION_LABEL_KEYS[unit]));

  return (
    <>
      <ValueRow label={label} value={unitNames.join(', ')} onPress={() => setIsOpen(true)} />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {UNIT_QUESTIONS.map((question) => (
          <ConventionPicker
            key={question.kind}
            question={question}
            conventions={conventions}
            onAnswer={onAnswer}
          />
        ))}
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
