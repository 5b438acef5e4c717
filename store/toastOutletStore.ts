import {create} from 'zustand';

type ToastOutletState = {
  /** The mounted outlets. The toast shows in the last. */
  outletIds: string[];
  addOutlet: (id: string) => void;
  removeOutlet: (id: string) => void;
};

export const useToastOutletStore = create<ToastOutletState>(set => ({
  outletIds: [],
  addOutlet: id => set(state => ({outletIds: [...state.outletIds, id]})),
  removeOutlet: id =>
    set(state => ({outletIds: state.outletIds.filter(other => other !== id)})),
}));
