import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {planImport} from '../../domain/transfer/importPlan';
import type {Answers} from '../../domain/transfer/spreadsheet/questions';
import {readTable} from '../../domain/transfer/spreadsheet/readTable';
import type {Table} from '../../domain/transfer/spreadsheet/table';
import {useAppSelector} from '../../hooks/storeHooks';
import {useToday} from '../../hooks/useClock';
import {
  selectPortfolio,
  selectPortfolioStatus,
} from '../../store/portfolio/portfolioSlice';
import {selectCurrency} from '../../store/settingsSlice';
import {importHoldings} from '../../store/transfer/importThunks';
import {SPACING} from '../../theme';
import {CellErrorList} from './CellErrorList';
import {FileHeader} from './FileHeader';
import {type ImportControls, ImportStep} from './ImportStep';
import {PlanSummary} from './PlanSummary';
import {QuestionField} from './QuestionField';

interface SpreadsheetPreviewProps {
  name: string;
  table: Table;
  controls: ImportControls;
}

export function SpreadsheetPreview({
  name,
  table,
  controls,
}: SpreadsheetPreviewProps) {
  const {t} = useTranslation('transfer');
  const today = useToday();
  const displayCurrency = useAppSelector(selectCurrency);
  const status = useAppSelector(selectPortfolioStatus);
  const {holdings} = useAppSelector(selectPortfolio);
  // A snapshot: saving would otherwise plan again, against the imported rows.
  const [existingHoldings] = useState(holdings);
  const [answers, setAnswers] = useState<Answers>({});
  const [includesDuplicates, setIncludesDuplicates] = useState(false);

  const {questions, errors, rows} = useMemo(
    () => readTable(table, {today, displayCurrency, answers}),
    [table, today, displayCurrency, answers],
  );
  const plan = useMemo(
    () => rows && planImport(rows, existingHoldings, includesDuplicates),
    [rows, existingHoldings, includesDuplicates],
  );
  const additions = plan?.holdings ?? [];
  const hasOpenQuestions = !plan && errors.length === 0;
  const canContinue = hasOpenQuestions || additions.length > 0;

  return (
    <ImportStep
      errorMessage={status === 'ready' ? controls.errorMessage : t('notLoaded')}
      buttons={
        <>
          {canContinue && (
            <Button
              label={
                hasOpenQuestions
                  ? t('spreadsheet.answerFirst')
                  : t('spreadsheet.add', {
                      holdings: t('holdingCount', {count: additions.length}),
                    })
              }
              isBusy={controls.isBusy}
              isDisabled={hasOpenQuestions || status !== 'ready'}
              onPress={() => controls.applyImport(importHoldings(additions))}
            />
          )}
          <Button
            variant={canContinue ? 'link' : 'primary'}
            label={t('import.chooseAnother')}
            onPress={controls.chooseFile}
          />
        </>
      }>
      <FileHeader
        icon="table"
        name={name}
        description={t('spreadsheet.rowCount', {count: table.rows.length})}
      />
      {errors.length > 0 && <CellErrorList errors={errors} />}
      {questions.length > 0 && (
        <>
          <SectionHeader title={t('questions.title')} />
          <Card style={styles.questions}>
            {questions.map(question => (
              <QuestionField
                key={question.kind}
                question={question}
                answers={answers}
                onChange={setAnswers}
              />
            ))}
          </Card>
        </>
      )}
      {plan && (
        <PlanSummary
          table={table}
          plan={plan}
          includesDuplicates={includesDuplicates}
          onIncludeDuplicates={setIncludesDuplicates}
        />
      )}
    </ImportStep>
  );
}

const styles = StyleSheet.create({
  questions: {gap: SPACING.lg},
});
