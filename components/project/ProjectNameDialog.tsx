import {useState} from 'react';

import AppText from '@/components/common/AppText';
import Dialog from '@/components/common/Dialog';
import TextField from '@/components/common/TextField';
import {useJob} from '@/hooks/useJob';
import {UserFacingError} from '@/utils/errors';

type Props = {
  title: string;
  submitLabel: string;
  initialName?: string;
  /** A `UserFacingError` that it throws is shown under the field. */
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
};

type FieldProps = {
  initialName: string;
  errorMessage: string | null;
  onChangeText: (name: string) => void;
  onSubmit: () => void;
};

// Uncontrolled: a dialog's props arrive a render late, through its portal.
function NameField({
  initialName,
  errorMessage,
  onChangeText,
  onSubmit,
}: FieldProps) {
  return (
    <>
      <TextField
        autoFocus
        label="Project name"
        placeholder="Project name"
        defaultValue={initialName}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        submitBehavior="submit"
        enterKeyHint="done"
        className={`rounded-card border bg-paper px-4 py-3 ${errorMessage === null ? 'border-rule' : 'border-accent'}`}
      />
      {errorMessage !== null && (
        <AppText role="alert" aria-live="polite" variant="note" tone="accent">
          {errorMessage}
        </AppText>
      )}
    </>
  );
}

export default function ProjectNameDialog({
  title,
  submitLabel,
  initialName = '',
  onSubmit,
  onClose,
}: Props) {
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const {startJob} = useJob();

  function changeName(nextName: string) {
    setName(nextName);
    setErrorMessage(null);
  }

  function submitName() {
    startJob('The project was not saved', () =>
      onSubmit(name).catch((error: unknown) => {
        if (!(error instanceof UserFacingError)) throw error;
        setErrorMessage(error.message);
      }),
    );
  }

  return (
    <Dialog
      title={title}
      actions={[{label: submitLabel, onPress: submitName}]}
      onClose={onClose}
    >
      <NameField
        initialName={initialName}
        errorMessage={errorMessage}
        onChangeText={changeName}
        onSubmit={submitName}
      />
    </Dialog>
  );
}
