import {useState} from 'react';

import {useBackButton} from './useBackButton';

/** Makes Close and Android's back button ask first while `hasChanges`. */
export function useDiscardPrompt(hasChanges: boolean, onClose: () => void) {
  const [isOpen, setIsOpen] = useState(false);
  const requestClose = hasChanges ? () => setIsOpen(true) : onClose;
  useBackButton(requestClose, hasChanges);

  return {
    requestClose,
    /** For `DiscardDialog`. Null while it is closed. */
    dialogProps: isOpen
      ? {onDiscard: onClose, onClose: () => setIsOpen(false)}
      : null,
  };
}
