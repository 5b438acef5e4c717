import {create} from 'zustand';

/** Set by whatever finds the database damaged. The app then offers Recover. */
export const useDamageStore = create(() => ({isDamaged: false}));

export function reportDamage(): void {
  useDamageStore.setState({isDamaged: true});
}
