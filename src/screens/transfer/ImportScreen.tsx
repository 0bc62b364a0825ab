import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen} from '../../components/Screen';
import {useServices} from '../../context/ServicesContext';
import type {ImportFile} from '../../domain/transfer/importFile';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {selectPortfolioStatus} from '../../store/portfolio/portfolioSlice';
import {
  type ImportReceipt,
  pickImportFile,
} from '../../store/transfer/importThunks';
import {BackupPreview} from './BackupPreview';
import {ImportIntro} from './ImportIntro';
import {ImportResult} from './ImportResult';
import type {ImportControls} from './ImportStep';
import {SpreadsheetPreview} from './SpreadsheetPreview';
import {useAsyncAction} from './useAsyncAction';
import {useTransferText} from './useTransferText';

function ImportFlow() {
  const {t} = useTranslation('transfer');
  const {describeImportError} = useTransferText();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const isLoading = useAppSelector(selectPortfolioStatus) === 'loading';
  const [file, setFile] = useState<ImportFile | null>(null);
  const [receipt, setReceipt] = useState<ImportReceipt>();
  const reading = useAsyncAction(
    error => describeImportError(error) ?? t('fileErrors.unreadable'),
  );
  const saving = useAsyncAction(
    error => describeImportError(error) ?? t('import.saveFailed'),
  );

  const controls: ImportControls = {
    isBusy: reading.isBusy || saving.isBusy || isLoading,
    errorMessage: file ? saving.errorMessage : reading.errorMessage,
    chooseFile: () =>
      reading.runAction(async () => {
        // Unmounts the preview, so that its answers never apply to another file.
        setFile(null);
        saving.clearError();
        setFile(await dispatch(pickImportFile()));
      }),
    applyImport: importThunk =>
      saving.runAction(async () => {
        setReceipt(await dispatch(importThunk));
        setFile(null);
        haptics.playEffect('success');
      }),
  };

  if (receipt) {
    return (
      <ImportResult receipt={receipt} onUndone={() => setReceipt(undefined)} />
    );
  }
  if (!file) {
    return <ImportIntro controls={controls} />;
  }
  return file.kind === 'backup' ? (
    <BackupPreview name={file.name} backup={file.backup} controls={controls} />
  ) : (
    <SpreadsheetPreview
      key={file.name}
      name={file.name}
      table={file.table}
      controls={controls}
    />
  );
}

export function ImportScreen() {
  const {t} = useTranslation('transfer');
  return (
    <Screen kind="detail" title={t('import.title')}>
      <ImportFlow />
    </Screen>
  );
}
