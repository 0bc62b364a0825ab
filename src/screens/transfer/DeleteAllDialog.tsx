import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useAppDispatch} from '../../hooks/storeHooks';
import {toastShown} from '../../store/toastSlice';
import {deleteAllData} from '../../store/transfer/deleteAllData';
import {useAsyncAction} from './useAsyncAction';

interface DeleteAllDialogProps {
  onClose: () => void;
}

export function DeleteAllDialog({onClose}: DeleteAllDialogProps) {
  const {t} = useTranslation('transfer');
  const dispatch = useAppDispatch();
  const {isBusy, errorMessage, runAction} = useAsyncAction(() =>
    t('deleteAll.failed'),
  );

  async function deleteData(): Promise<void> {
    await dispatch(deleteAllData());
    dispatch(toastShown({tone: 'success', message: t('deleteAll.done')}));
    onClose();
  }

  return (
    <ConfirmDialog
      isDestructive
      icon="trash-can-outline"
      title={t('deleteAll.title')}
      message={t('deleteAll.message')}
      confirmLabel={t('deleteAll.confirm')}
      isBusy={isBusy}
      errorMessage={errorMessage}
      onConfirm={() => runAction(deleteData)}
      onCancel={onClose}
    />
  );
}
