import type {ValidationErrors} from 'final-form';
import {useState} from 'react';
import {Form} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {validateDate} from '../../domain/calendarDate';
import {useToday} from '../../hooks/useClock';
import {useNumberInput} from '../../hooks/useNumberInput';
import {createInitialValues, type WhatIfValues} from './formValues';
import {ScenarioCard} from './ScenarioCard';
import {ScenarioResults} from './ScenarioResults';

export function WhatIfScreen() {
  const {t} = useTranslation(['whatIf', 'common']);
  const today = useToday();
  const readNumber = useNumberInput();
  const [initialValues] = useState(() => createInitialValues(today));

  function validateValues(values: WhatIfValues): ValidationErrors {
    const amount = readNumber(values.amountText, 'price');
    const dateError = validateDate(values.startDate, today);
    return {
      amountText:
        amount.value === 0
          ? t('common:numberErrors.notPositive')
          : amount.errorMessage,
      startDate: dateError && t(`common:dateErrors.${dateError}`),
    };
  }

  return (
    <Screen kind="tab" title={t('title')}>
      <OfflineBanner />
      <Form<WhatIfValues>
        initialValues={initialValues}
        validate={validateValues}
        subscription={{}}
        // The results follow every change, so there is nothing left to submit.
        onSubmit={() => Keyboard.dismiss()}>
        {() => (
          <ScreenScrollView isRefreshable keyboardDismissMode="on-drag">
            <ScenarioCard />
            <ScenarioResults />
          </ScreenScrollView>
        )}
      </Form>
    </Screen>
  );
}
