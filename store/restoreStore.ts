import {create} from 'zustand';

/** `zipUri` is a temporary file, which the restore removes. */
export type BackupSource = ({zipUri: string} | {directoryUri: string}) & {
  name?: string;
};

type RestoreState = {
  /** A backup that was chosen on another screen, until its restore starts. */
  pendingSource: BackupSource | null;
};

export const useRestoreStore = create<RestoreState>(() => ({
  pendingSource: null,
}));
