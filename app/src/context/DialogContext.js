import { createContext, useContext, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ActionSheet } from '../components/ActionSheet';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Overlay } from '../components/Overlay';

const DialogContext = createContext(null);

/** Shows one dialog at a time: opening another dismisses the first. */
export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);
  const resolveRef = useRef(null);

  const api = useMemo(() => {
    function openDialog(Component, props) {
      Keyboard.dismiss();
      resolveRef.current?.(null);
      setDialog({ Component, props });
      return new Promise((resolve) => {
        resolveRef.current = resolve;
      });
    }

    async function confirm(props) {
      return (await openDialog(ConfirmDialog, props)) === true;
    }

    function choose(props) {
      return openDialog(ActionSheet, props);
    }

    async function showActions({ actions, ...props }) {
      const options = actions.map((action) => ({ ...action, value: action }));
      const chosenAction = await choose({ ...props, options });
      await chosenAction?.onPress();
    }

    return { confirm, choose, showActions };
  }, []);

  function closeDialog(answer) {
    setDialog(null);
    resolveRef.current(answer);
  }

  return (
    <DialogContext value={api}>
      {children}
      {dialog && (
        <Overlay onRequestClose={() => closeDialog(null)}>
          <dialog.Component {...dialog.props} onAnswer={closeDialog} />
        </Overlay>
      )}
    </DialogContext>
  );
}

/**
 * - `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })` resolves to a boolean.
 * - `choose({ title, message, options })` resolves to the chosen option's `value`, or to null.
 *   An option is `{ value, label, description?, icon?, isDestructive? }`.
 * - `showActions({ title, actions })` runs the `onPress` of the chosen action.
 */
export function useDialog() {
  return useContext(DialogContext);
}
