import {deleteAllAlerts} from '../alerts/alertThunks';
import {deletePortfolio} from '../portfolio/portfolioThunks';
import type {AppThunk} from '../types';
import {deleteExportFiles} from './exportThunks';

/**
 * Deletes holdings, sales, alerts and export files; settings and the entitlement
 * stay. The portfolio goes last, so that it is intact after an earlier failure.
 */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(deleteExportFiles());
    await dispatch(deleteAllAlerts());
    await dispatch(deletePortfolio());
  };
}
