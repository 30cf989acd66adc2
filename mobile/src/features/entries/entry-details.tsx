import { RECORD_LIMITS } from '@tankwatt/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/forms/form-text-field';
import { RowGroup } from '../../components/ui/row-group';
import { SwitchRow } from '../../components/ui/switch-row';
import { ValueRow } from '../../components/ui/value-row';
import { selectKind } from '../../domain/entries/entry-selection';
import { useTheme } from '../../theme/theme-provider';
import { DateRow } from './date-row';
import { useEntryField, useEntryForm, useEntrySelector } from './entry-form-context';

interface SwitchFieldProps {
  name: 'full' | 'isFree' | 'missedPrevious';
  label: string;
  description?: string;
}

/** The switches, date and note, which a routine entry leaves at their defaults. */
export function EntryDetails(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { form, inputContext } = useEntryForm();
  const kind = useEntrySelector(selectKind);
  const missedPrevious = useEntrySelector((input) => input.missedPrevious);
  const [isAddingNote, setIsAddingNote] = useState(false);
  const hasNoteField = isAddingNote || Boolean(inputContext.savedEntry?.note);

  return (
    <>
      <RowGroup>
        <SwitchField
          name="full"
          label={t(`entries.full.${kind}`)}
          description={kind === 'charge' ? t('entries.fullChargeHint') : undefined}
        />
        {kind === 'charge' && <SwitchField name="isFree" label={t('entries.free')} />}
        <SwitchField
          name="missedPrevious"
          label={t('entries.missedPrevious')}
          description={missedPrevious ? t('entries.missedPreviousHint') : undefined}
        />
        <DateRow />
        {!hasNoteField && (
          <ValueRow
            label={t('common.note')}
            value={t('common.add')}
            valueColor={colors.accent.text}
            onPress={() => setIsAddingNote(true)}
          />
        )}
      </RowGroup>
      {hasNoteField && (
        <FormTextField
          control={form.control}
          name="note"
          label={t('common.note')}
          maxLength={RECORD_LIMITS.noteLength}
          multiline
          autoFocus={isAddingNote}
        />
      )}
    </>
  );
}

function SwitchField({ name, ...rowProps }: SwitchFieldProps): ReactElement {
  const { field } = useEntryField(name);
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
