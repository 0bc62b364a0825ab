import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {TextField} from '../../components/fields/TextField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Sheet} from '../../components/Sheet';
import {useFormatter} from '../../context/FormatterContext';
import {useServices} from '../../context/ServicesContext';
import {ALERT_DIRECTIONS, type PriceAlert} from '../../domain/alerts';
import {useAppDispatch} from '../../hooks/storeHooks';
import {
  deleteAlert,
  requestPushPermission,
  saveAlert,
} from '../../store/alerts/alertThunks';
import {toastShown} from '../../store/toastSlice';
import {SPACING} from '../../theme';
import {useAlertForm} from './useAlertForm';

const SUGGESTED_OFFSETS = [-0.05, -0.01, 0.01, 0.05];

interface AlertSheetProps {
  /** The alert to edit. Undefined creates one. */
  alert: PriceAlert | undefined;
  onClose: () => void;
}

export function AlertSheet({alert, onClose}: AlertSheetProps) {
  const {t} = useTranslation(['alerts', 'common']);
  const {formatMoney, formatPercent} = useFormatter();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const form = useAlertForm(alert);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const [writeStatus, setWriteStatus] = useState<'running' | 'failed'>();
  const {currency, priceUnit} = form.basis;

  async function completeWrite(write: Promise<void>, message: string) {
    setIsErrorVisible(false);
    setWriteStatus('running');
    try {
      await write;
    } catch {
      haptics.playEffect('error');
      setWriteStatus('failed');
      return;
    }
    haptics.playEffect('success');
    dispatch(toastShown({tone: 'success', message}));
    onClose();
  }

  function submitForm() {
    if (alert && !form.isDirty) {
      onClose();
    } else if (form.target) {
      const write = dispatch(saveAlert(form.target, alert?.id)).then(() => {
        dispatch(requestPushPermission());
      });
      completeWrite(write, t('form.saved'));
    } else {
      haptics.playEffect('error');
      setIsErrorVisible(true);
    }
  }

  return (
    <Sheet
      title={t(alert ? 'form.editTitle' : 'add')}
      onClose={form.isDirty ? () => setIsConfirmingClose(true) : onClose}
      dialog={
        isConfirmingClose && (
          <ConfirmDialog
            isDestructive
            icon="bell-remove-outline"
            title={t('discard.title')}
            message={t('discard.message')}
            confirmLabel={t('discard.confirm')}
            cancelLabel={t('discard.cancel')}
            onConfirm={onClose}
            onCancel={() => setIsConfirmingClose(false)}
          />
        )
      }
      footer={
        <>
          {writeStatus === 'failed' && (
            <Banner
              icon="alert-circle-outline"
              tone="loss"
              message={t('common:saveFailed')}
            />
          )}
          <View style={styles.row}>
            {alert && (
              <Button
                variant="destructive"
                label={t('form.delete')}
                isDisabled={writeStatus === 'running'}
                onPress={() =>
                  completeWrite(
                    dispatch(deleteAlert(alert.id)),
                    t('form.deleted'),
                  )
                }
                style={styles.cell}
              />
            )}
            <Button
              label={t('form.save')}
              isBusy={writeStatus === 'running'}
              onPress={submitForm}
              style={styles.cell}
            />
          </View>
        </>
      }>
      <View style={styles.fields}>
        <SegmentedControl
          label={t('form.direction')}
          segments={ALERT_DIRECTIONS.map(value => ({
            value,
            label: t(`directions.${value}`),
          }))}
          value={form.direction}
          onChange={form.setDirection}
        />
        <TextField
          isNumeric
          autoFocus={!alert}
          label={t('form.price')}
          suffix={t('form.suffix', {
            currency,
            unit: t(`common:priceUnits.${priceUnit}.short`),
          })}
          hint={
            form.currentPrice === undefined
              ? t('priceUnavailable')
              : t('form.hint', {
                  price: formatMoney(form.currentPrice, currency),
                })
          }
          errorMessage={isErrorVisible ? form.errorMessage : undefined}
          value={form.priceText}
          onChangeText={form.setPriceText}
        />
        {form.currentPrice !== undefined && (
          <View style={styles.row}>
            {SUGGESTED_OFFSETS.map(ratio => (
              <Button
                key={ratio}
                isCompact
                variant="secondary"
                label={formatPercent(ratio, {decimals: 0, sign: 'always'})}
                onPress={() => form.applyOffset(ratio)}
                style={[styles.cell, styles.suggestion]}
              />
            ))}
          </View>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: {gap: SPACING.md},
  row: {flexDirection: 'row', gap: SPACING.sm},
  cell: {flex: 1},
  suggestion: {paddingHorizontal: 0},
});
