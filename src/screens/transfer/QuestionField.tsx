import {useTranslation} from 'react-i18next';

import {SelectField} from '../../components/fields/SelectField';
import type {Option} from '../../components/OptionSheet';
import {useFormatter} from '../../context/FormatterContext';
import {getFinenessLabel} from '../../domain/karat';
import {parseDateCell} from '../../domain/transfer/spreadsheet/dateCells';
import {parseNumberCell} from '../../domain/transfer/spreadsheet/numberCells';
import type {
  Answers,
  AnswerTypes,
  Question,
  QuestionKind,
} from '../../domain/transfer/spreadsheet/questions';

type Answer = AnswerTypes[QuestionKind];

/** Labels each option with what the example cell would become. */
function useOptions(question: Question): Option<Answer>[] {
  const {t} = useTranslation(['transfer', 'common']);
  const {formatDate, formatInput} = useFormatter();

  switch (question.kind) {
    case 'decimalSeparator': {
      const cell = parseNumberCell(question.text);
      return question.options.map(separator => {
        const number = formatInput(cell?.values[separator] ?? 0, 1);
        const label = cell?.digits.includes(separator)
          ? t('questions.about', {number})
          : number;
        return {value: separator, label};
      });
    }
    case 'dateOrder': {
      const cell = parseDateCell(question.text);
      return question.options.flatMap(order => {
        const date = cell?.readings[order];
        const detail = t(`questions.orders.${order}`);
        return date ? {value: order, label: formatDate(date), detail} : [];
      });
    }
    case 'priceBasis':
    case 'priceSource':
      return question.options.map(value => ({
        value,
        label: t(`questions.${question.kind}Options.${value}`),
      }));
    case 'currency':
      return question.options.map(code => ({
        value: code,
        label: t(`common:currencies.${code}`),
        detail: code,
      }));
    case 'karat':
      return question.options.map(karat => ({
        value: karat,
        label: t('common:karat', {karat}),
        detail: getFinenessLabel(karat),
      }));
  }
}

interface QuestionFieldProps {
  question: Question;
  answers: Answers;
  onChange: (answers: Answers) => void;
}

export function QuestionField({
  question,
  answers,
  onChange,
}: QuestionFieldProps) {
  const {t} = useTranslation('transfer');
  const {kind, rowNumber, text} = question;
  return (
    <SelectField
      label={t(`questions.${kind}`, {text})}
      hint={t('questions.hint', {row: rowNumber})}
      placeholder={t('questions.placeholder')}
      options={useOptions(question)}
      value={answers[kind]}
      onChange={answer => onChange({...answers, [kind]: answer})}
    />
  );
}
