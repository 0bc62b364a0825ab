import {FORM_ERROR, type SubmissionErrors} from 'final-form';
import {useState} from 'react';
import {Form} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import uuid from 'react-native-uuid';

import {Banner} from '../../../components/Banner';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {
  STICKY_FOOTER_OFFSET,
  StickyFooter,
} from '../../../components/StickyFooter';
import {useFormatter} from '../../../context/FormatterContext';
import {
  addHolding,
  createHolding,
  editHolding,
  getSoldQuantity,
} from '../../../domain/portfolio/holdings';
import type {Holding, Sale} from '../../../domain/portfolio/types';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useToday} from '../../../hooks/useClock';
import type {HoldingPrefill} from '../../../navigation/routes';
import {updatePortfolio} from '../../../store/portfolio/portfolioThunks';
import {
  selectAreAmountsHidden,
  selectCurrency,
} from '../../../store/settingsSlice';
import {SPACING} from '../../../theme';
import {usePortfolioWrite} from '../hooks/usePortfolioWrite';
import {SubmitButton} from '../components/SubmitButton';
import {DeleteHolding} from './DeleteHolding';
import {HoldingFields} from './HoldingFields';
import {HoldingPreview} from './HoldingPreview';
import {
  createNewValues,
  createStoredValues,
  type HoldingValues,
} from './holdingValues';
import {type EditorOutcome, LeaveGuard} from './LeaveGuard';
import {useHoldingReader} from './useHoldingReader';

interface HoldingFormProps {
  /** Undefined for a new holding. */
  holding: Holding | undefined;
  /** The sales that consumed part of `holding`. */
  sales: readonly Sale[];
  prefill: HoldingPrefill | undefined;
}

export function HoldingForm({holding, sales, prefill}: HoldingFormProps) {
  const {t} = useTranslation('portfolio');
  const {formatInput, formatDate} = useFormatter();
  const today = useToday();
  const currency = useAppSelector(selectCurrency);
  const isHidden = useAppSelector(selectAreAmountsHidden);
  const runWrite = usePortfolioWrite();
  const [outcome, setOutcome] = useState<EditorOutcome>();
  const [initialValues] = useState(() =>
    holding
      ? createStoredValues(holding, formatInput)
      : createNewValues(prefill, currency, today, formatInput),
  );
  const readDraft = useHoldingReader(holding);
  const [firstSaleDate] = sales.map(sale => sale.soldAt).sort();
  const saleFacts =
    sales.length > 0
      ? {count: sales.length, date: formatDate(firstSaleDate)}
      : undefined;

  async function saveHolding(values: HoldingValues): Promise<SubmissionErrors> {
    const {input, errors} = readDraft(values);
    if (!input) {
      return errors;
    }
    const createdAt = new Date().toISOString();
    const failure = await runWrite(
      updatePortfolio(portfolio =>
        holding
          ? editHolding(portfolio, holding.id, input)
          : addHolding(portfolio, createHolding(input, uuid.v4(), createdAt)),
      ),
      t('editor.saved'),
    );
    if (failure === undefined) {
      setOutcome(holding ? 'changed' : 'added');
    }
    return {[FORM_ERROR]: failure};
  }

  return (
    <Form<HoldingValues>
      initialValues={initialValues}
      validate={values => readDraft(values).errors}
      onSubmit={saveHolding}>
      {({values = initialValues}) => (
        <>
          <ScreenScrollView
            bottomOffset={STICKY_FOOTER_OFFSET}
            contentContainerStyle={styles.content}>
            {saleFacts && (
              <Banner
                icon="lock-outline"
                tone="primary"
                message={t('editor.locked', saleFacts)}
              />
            )}
            <HoldingFields
              soldQuantity={holding ? getSoldQuantity(holding).toNumber() : 0}
              storedPriceTexts={readDraft(values).storedPriceTexts}
              isMasked={isHidden && holding !== undefined}
            />
            <HoldingPreview values={values} draft={readDraft(values)} />
            {holding && (
              <DeleteHolding
                holding={holding}
                blockedReason={
                  saleFacts && t('editor.deleteBlocked', saleFacts)
                }
                onDeleted={() => setOutcome('changed')}
              />
            )}
          </ScreenScrollView>
          <StickyFooter>
            <SubmitButton label={t('editor.save')} />
          </StickyFooter>
          <LeaveGuard outcome={outcome} />
        </>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, paddingTop: SPACING.xs},
});
