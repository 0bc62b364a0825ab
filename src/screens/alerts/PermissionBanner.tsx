import {useTranslation} from 'react-i18next';

import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useServices} from '../../context/ServicesContext';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {
  selectAlerts,
  selectPushPermission,
} from '../../store/alerts/alertsSlice';
import {requestPushPermission} from '../../store/alerts/alertThunks';
import {toastShown} from '../../store/toastSlice';

/**
 * Explains missing notification permission. Hidden until the first alert has
 * triggered the prompt, because Android reports `denied` before it is asked.
 */
export function PermissionBanner() {
  const {t} = useTranslation('alerts');
  const dispatch = useAppDispatch();
  const {push} = useServices();
  const permission = useAppSelector(selectPushPermission);
  const hasAlerts = useAppSelector(selectAlerts).length > 0;
  const canPrompt = permission === 'undetermined';

  function openSystemSettings() {
    push.openSystemSettings().catch(() => {
      dispatch(
        toastShown({tone: 'error', message: t('permission.openFailed')}),
      );
    });
  }

  if (!hasAlerts || (permission !== 'denied' && !canPrompt)) {
    return null;
  }
  return (
    <Banner
      icon="bell-off-outline"
      message={t('permission.message')}
      action={
        <Button
          variant="link"
          label={t(canPrompt ? 'permission.allow' : 'permission.openSettings')}
          onPress={
            canPrompt
              ? () => dispatch(requestPushPermission())
              : openSystemSettings
          }
        />
      }
    />
  );
}
