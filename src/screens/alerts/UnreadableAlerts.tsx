import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useAppDispatch} from '../../hooks/storeHooks';
import {loadAlerts, resetAlerts} from '../../store/alerts/alertThunks';
import {toastShown} from '../../store/toastSlice';

export function UnreadableAlerts() {
  const {t} = useTranslation(['alerts', 'common']);
  const dispatch = useAppDispatch();

  function startEmptyList() {
    dispatch(resetAlerts()).catch(() => {
      dispatch(toastShown({tone: 'error', message: t('common:saveFailed')}));
    });
  }

  return (
    <EmptyState
      icon="file-alert-outline"
      title={t('unreadable.title')}
      message={t('unreadable.message')}>
      <Button
        label={t('common:retry')}
        onPress={() => dispatch(loadAlerts())}
      />
      <Button
        variant="secondary"
        label={t('unreadable.reset')}
        onPress={startEmptyList}
      />
    </EmptyState>
  );
}
