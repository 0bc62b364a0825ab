import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useServices} from '../../../context/ServicesContext';
import {useAppDispatch} from '../../../hooks/storeHooks';
import {toastShown} from '../../../store/toastSlice';
import type {AppThunk} from '../../../store/types';

/** Resolves with the message of a failure, or with undefined after success. */
type PortfolioWrite = (
  write: AppThunk<Promise<void>>,
  successMessage?: string,
) => Promise<string | undefined>;

function describeCause(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues[0].message;
  }
  return error instanceof Error ? error.message : String(error);
}

/** Runs a portfolio thunk, with the haptics and the toast of its outcome. */
export function usePortfolioWrite(): PortfolioWrite {
  const {t} = useTranslation('portfolio');
  const dispatch = useAppDispatch();
  const {haptics} = useServices();

  return async (write, successMessage) => {
    try {
      await dispatch(write);
    } catch (error) {
      haptics.playEffect('error');
      return t('writeFailed', {cause: describeCause(error)});
    }
    haptics.playEffect('success');
    if (successMessage !== undefined) {
      dispatch(toastShown({tone: 'success', message: successMessage}));
    }
    return undefined;
  };
}
