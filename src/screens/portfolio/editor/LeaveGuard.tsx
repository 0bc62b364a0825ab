import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useFormState} from 'react-final-form';

import {DiscardDialog} from '../components/DiscardDialog';

/** `added` leads to Portfolio; `changed` leads back to where the editor opened. */
export type EditorOutcome = 'added' | 'changed';

interface LeaveGuardProps {
  /** Set once the editor's write has succeeded. */
  outcome: EditorOutcome | undefined;
}

/** Asks before unsaved changes are lost, and leaves once they are stored. */
export function LeaveGuard({outcome}: LeaveGuardProps) {
  const navigation = useNavigation();
  const {dirty, submitting} = useFormState();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(!outcome && Boolean(dirty || submitting), ({data}) => {
    if (!submitting) {
      setBlockedAction(data.action);
    }
  });

  useEffect(() => {
    if (outcome === 'added') {
      navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Portfolio'}));
    } else if (outcome === 'changed') {
      navigation.goBack();
    }
  }, [navigation, outcome]);

  if (!blockedAction) {
    return null;
  }
  return (
    <DiscardDialog
      onDiscard={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
