import {useForm, useFormState} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';

interface SubmitButtonProps {
  label: string;
}

/** Submits the enclosing form once, and shows why a write failed. */
export function SubmitButton({label}: SubmitButtonProps) {
  const {t} = useTranslation('portfolio');
  const form = useForm();
  const {
    submitting,
    submitSucceeded,
    submitFailed,
    submitError,
    hasValidationErrors,
  } = useFormState();

  function submitOnce(): void {
    // The rendered state is stale for a second tap in the same frame.
    const state = form.getState();
    if (!state.submitting && !state.submitSucceeded) {
      Keyboard.dismiss();
      form.submit();
    }
  }

  return (
    <>
      {typeof submitError === 'string' && (
        <Banner icon="alert-circle-outline" tone="loss" message={submitError} />
      )}
      {submitFailed && hasValidationErrors && (
        <AppText variant="caption" color="loss" align="center">
          {t('fields.checkErrors')}
        </AppText>
      )}
      <Button
        label={label}
        isBusy={submitting || submitSucceeded}
        onPress={submitOnce}
      />
    </>
  );
}
