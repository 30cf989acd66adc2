import type { Settings } from '@tankwatt/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { use } from 'react';

import { useLocalMutation } from '../local-mutation';
import { SettingsContext } from './settings-provider';
import { completeOnboarding, updateSettings } from './settings-repository';

export function useSettings(): Settings {
  const settings = use(SettingsContext);
  if (settings === null) throw new Error('useSettings must be called inside SettingsProvider');
  return settings;
}

export function useUpdateSettingsMutation(): UseMutationResult<void, Error, Partial<Settings>> {
  return useLocalMutation(updateSettings);
}

export function useCompleteOnboardingMutation(): UseMutationResult<void, Error, void> {
  const settings = useSettings();
  return useLocalMutation((context) => completeOnboarding(context, settings));
}
