import type {ParseKeys} from 'i18next';
import {useTranslation} from 'react-i18next';

import {ImportError} from '../../domain/transfer/ImportError';

interface TransferText {
  /** Returns text such as "3 holdings and 1 sale". */
  describeRecords(holdingCount: number, saleCount: number): string;
  /** Returns undefined for an error that is not the refusal of a file. */
  describeImportError(error: unknown): string | undefined;
}

export function useTransferText(): TransferText {
  const {t} = useTranslation('transfer');
  return {
    describeRecords: (holdingCount, saleCount) =>
      t('records', {
        holdings: t('holdingCount', {count: holdingCount}),
        sales: t('saleCount', {count: saleCount}),
      }),
    describeImportError: error =>
      error instanceof ImportError
        ? t(`fileErrors.${error.code}` satisfies ParseKeys<'transfer'>, {
            defaultValue: error.message,
            replace: error.details,
          })
        : undefined,
  };
}
