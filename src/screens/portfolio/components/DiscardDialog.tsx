import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '../../../components/ConfirmDialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardDialog({onDiscard, onCancel}: DiscardDialogProps) {
  const {t} = useTranslation('portfolio');
  return (
    <ConfirmDialog
      icon="pencil-off-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
