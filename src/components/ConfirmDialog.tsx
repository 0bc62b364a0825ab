import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {defineStyles, RADIUS, SPACING} from '../theme';
import {AppText} from './AppText';
import {Banner} from './Banner';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Overlay} from './Overlay';

interface ConfirmDialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** The reason why the confirmed action failed. */
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question with two answers, open while mounted. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <Overlay label={title} onClose={onCancel}>
      <View style={styles.container}>
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.content}>
          <IconBadge
            name={icon}
            size={56}
            tone={isDestructive ? 'loss' : 'primary'}
          />
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText color="secondary" align="center">
            {message}
          </AppText>
          <View style={styles.actions}>
            {errorMessage !== undefined && (
              <Banner
                icon="alert-circle-outline"
                tone="loss"
                message={errorMessage}
              />
            )}
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('cancel')}
              variant="secondary"
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = defineStyles(colors => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    flexGrow: 0,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: {alignItems: 'center', gap: SPACING.md, padding: SPACING.xl},
  actions: {alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.sm},
}));
