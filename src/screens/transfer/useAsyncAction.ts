import {useRef, useState} from 'react';

import {useServices} from '../../context/ServicesContext';

interface AsyncAction {
  isBusy: boolean;
  /** The message for the last failure; cleared when an operation starts. */
  errorMessage: string | undefined;
  /** Runs `operation`, unless another one is still running. */
  runAction(operation: () => Promise<void>): Promise<void>;
  clearError(): void;
}

/** Tracks the progress and the failure of a control's asynchronous work. */
export function useAsyncAction(
  describeError: (error: unknown) => string,
): AsyncAction {
  const {haptics} = useServices();
  // A second tap can arrive before the render that disables the control.
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(operation: () => Promise<void>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      await operation();
    } catch (error) {
      haptics.playEffect('error');
      setErrorMessage(describeError(error));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return {
    isBusy,
    errorMessage,
    runAction,
    clearError: () => setErrorMessage(undefined),
  };
}
