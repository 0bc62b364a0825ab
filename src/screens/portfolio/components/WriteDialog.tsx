import {useRef, useState} from 'react';

import {ConfirmDialog} from '../../../components/ConfirmDialog';
import type {IconName} from '../../../components/Icon';
import type {AppThunk} from '../../../store/types';
import {usePortfolioWrite} from '../hooks/usePortfolioWrite';

interface WriteDialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  write: AppThunk<Promise<void>>;
  successMessage?: string;
  onWritten: () => void;
  onCancel: () => void;
}

/** Confirms a destructive write, runs it once, and stays open when it fails. */
export function WriteDialog({
  write,
  successMessage,
  onWritten,
  onCancel,
  ...dialogProps
}: WriteDialogProps) {
  const runWrite = usePortfolioWrite();
  // A second tap can arrive before the render that disables the button.
  const hasStarted = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmWrite(): Promise<void> {
    if (hasStarted.current) {
      return;
    }
    hasStarted.current = true;
    setIsBusy(true);
    const failure = await runWrite(write, successMessage);
    if (failure === undefined) {
      onWritten();
      return;
    }
    hasStarted.current = false;
    setIsBusy(false);
    setErrorMessage(failure);
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      isBusy={isBusy}
      errorMessage={errorMessage}
      onConfirm={confirmWrite}
      onCancel={() => isBusy || onCancel()}
    />
  );
}
