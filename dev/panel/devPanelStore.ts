import {create} from 'zustand';

export const useDevPanelStore = create(() => ({isOpen: false}));
