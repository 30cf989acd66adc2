import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/button';
import type { VehicleForm } from './use-vehicle-form';

/** A longer name would wrap the button's label on a narrow screen. */
const MAXIMUM_LABEL_NAME_LENGTH = 18;

interface AddVehicleButtonProps {
  form: VehicleForm;
  isBusy: boolean;
  onPress: () => void;
}

export function AddVehicleButton({ form, ...buttonProps }: AddVehicleButtonProps): ReactElement {
  const { t } = useTranslation();
  const name = useWatch({ control: form.control, name: 'name' }).trim();
  const showsName = name !== '' && name.length <= MAXIMUM_LABEL_NAME_LENGTH;
  return (
    <Button
      {...buttonProps}
      label={showsName ? t('vehicles.addNamed', { name }) : t('common.addVehicle')}
    />
  );
}
