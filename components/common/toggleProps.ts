/** The state of a toggle button, for VoiceOver, TalkBack and ARIA. */
export function getToggleProps(selected: boolean | 'mixed' | undefined) {
  if (selected === undefined) return {};
  return {
    accessibilityState: selected === 'mixed' ? {checked: selected} : {selected},
    'aria-pressed': selected,
  };
}
