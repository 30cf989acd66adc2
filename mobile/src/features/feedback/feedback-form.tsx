import { zodResolver } from '@hookform/resolvers/zod';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DiscardChangesGuard } from '../../components/forms/discard-changes-guard';
import { FormTextField } from '../../components/forms/form-text-field';
import { useFormSubmit } from '../../components/forms/use-form-submit';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { FormScreen } from '../../components/ui/form-screen';
import { Text } from '../../components/ui/text';
import { useShowToast } from '../../components/ui/toast-provider';
import { useQueueFeedbackMutation } from '../../data/feedback/feedback-hooks';
import { useIsOnline } from '../../sync/use-is-online';
import { SPACING } from '../../theme/metrics';
import { CharacterCounter } from './character-counter';
import { createFeedbackFormSchema } from './feedback-form-schema';
import { FeedbackList } from './feedback-list';

export function FeedbackForm(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const queueMutation = useQueueFeedbackMutation();
  const form = useForm({
    resolver: zodResolver(createFeedbackFormSchema(t)),
    defaultValues: { text: '', contact: '' },
  });
  const { submit, isSubmitting } = useFormSubmit(form, async (fields) => {
    await queueMutation.mutateAsync(fields);
    Keyboard.dismiss();
    showToast({ message: t('feedback.thanks') });
  });

  // The screen stays open to show the message's state, so the form is emptied for the next one.
  const { isSubmitSuccessful } = useFormState({ control: form.control });
  useEffect(() => {
    if (isSubmitSuccessful) form.reset();
  }, [isSubmitSuccessful, form]);

  return (
    <FormScreen
      title={t('feedback.title')}
      backIcon="back"
      footer={<Button label={t('feedback.send')} isBusy={isSubmitting} onPress={submit} />}
    >
      <View style={styles.intro}>
        <Text role="heading" variant="headline">
          {t('feedback.heading')}
        </Text>
        <Text isSecondary>{t('feedback.intro')}</Text>
      </View>
      {!isOnline && (
        <Banner
          colorRole="warning"
          icon={WifiOff}
          title={t('account.status.offline')}
          message={t('feedback.offlineMessage')}
        />
      )}
      <View>
        <FormTextField
          control={form.control}
          name="text"
          label={t('feedback.message')}
          placeholder={t('feedback.messagePlaceholder')}
          multiline
        />
        <CharacterCounter control={form.control} />
      </View>
      <FormTextField
        control={form.control}
        name="contact"
        label={t('feedback.contact')}
        hint={t('feedback.contactHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <FeedbackList />
      <DiscardChangesGuard control={form.control} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ intro: { gap: SPACING.sm } });
