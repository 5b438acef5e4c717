import {useRef, useState} from 'react';
import truncate from 'lodash/truncate';

import {useJob} from '@/hooks/useJob';
import {UserFacingError} from '@/utils/errors';

import AppText from './AppText';
import Dialog from './Dialog';
import TextField from './TextField';

const EXCERPT_OPTIONS = {length: 200, omission: '…'};

type Props = {
  title: string;
  message?: string;
  fieldLabel?: string;
  submitLabel: string;
  /** Says what failed, for an error that is not about the name. */
  errorTitle: string;
  /** What saving replaces. A sync can change it while the dialog is open. */
  storedName?: string;
  initialName?: string;
  multiline?: boolean;
  /** A `UserFacingError` that it throws is shown under the field. */
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
};

export default function NameDialog({
  fieldLabel = 'Name',
  submitLabel,
  errorTitle,
  storedName = '',
  initialName = storedName,
  multiline = false,
  onSubmit,
  ...dialogProps
}: Props) {
  // Not state: a dialog's props arrive a render late, through its portal.
  const nameRef = useRef(initialName);
  // On a phone, a new `defaultValue` would replace what has been typed.
  const [defaultName] = useState(initialName);
  const shownStoredNameRef = useRef(storedName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const {startJob} = useJob();

  function changeName(name: string) {
    nameRef.current = name;
    setErrorMessage(null);
  }

  function submitName() {
    if (storedName !== shownStoredNameRef.current && storedName !== '') {
      shownStoredNameRef.current = storedName;
      const excerpt = truncate(storedName, EXCERPT_OPTIONS);
      return setErrorMessage(
        `Changed on another device: “${excerpt}”\nSave again to replace it.`,
      );
    }
    startJob(errorTitle, () =>
      onSubmit(nameRef.current).catch((error: unknown) => {
        if (!(error instanceof UserFacingError)) throw error;
        setErrorMessage(error.message);
      }),
    );
  }

  return (
    <Dialog
      {...dialogProps}
      actions={[{label: submitLabel, onPress: submitName}]}
    >
      <TextField
        autoFocus
        label={fieldLabel}
        placeholder={fieldLabel}
        defaultValue={defaultName}
        onChangeText={changeName}
        {...(multiline
          ? {multiline, textAlignVertical: 'top'}
          : {
              onSubmitEditing: submitName,
              submitBehavior: 'submit',
              enterKeyHint: 'done',
            })}
        className={`rounded-card border bg-paper px-4 py-3 ${multiline ? 'max-h-48 min-h-24' : ''} ${errorMessage === null ? 'border-rule' : 'border-accent'}`}
      />
      {errorMessage !== null && (
        <AppText role="alert" aria-live="polite" variant="note" tone="accent">
          {errorMessage}
        </AppText>
      )}
    </Dialog>
  );
}
