import type {ReactNode} from 'react';

import {ScreenScrollView} from '../../components/ScreenScrollView';
import {StickyFooter} from '../../components/StickyFooter';
import type {ImportReceipt} from '../../store/transfer/importThunks';
import type {AppThunk} from '../../store/types';
import {ErrorBanner} from './ErrorBanner';

/** What the Import screen gives to each of its steps. */
export interface ImportControls {
  isBusy: boolean;
  errorMessage: string | undefined;
  chooseFile(): void;
  applyImport(importThunk: AppThunk<Promise<ImportReceipt>>): void;
}

interface ImportStepProps {
  errorMessage: string | undefined;
  buttons: ReactNode;
  children: ReactNode;
}

/** Scrolling content above fixed buttons, with the last failure between them. */
export function ImportStep({errorMessage, buttons, children}: ImportStepProps) {
  return (
    <>
      <ScreenScrollView>{children}</ScreenScrollView>
      <StickyFooter>
        <ErrorBanner message={errorMessage} />
        {buttons}
      </StickyFooter>
    </>
  );
}
