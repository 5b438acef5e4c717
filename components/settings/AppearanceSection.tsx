import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import {useAppearanceStore} from '@/store/appearanceStore';

const OPTIONS = [
  {value: 'system', label: 'System', icon: 'contrast-outline'},
  {value: 'light', label: 'Light', icon: 'sunny-outline'},
  {value: 'dark', label: 'Dark', icon: 'moon-outline'},
] as const;

export default function AppearanceSection() {
  const appearance = useAppearanceStore(state => state.appearance);
  const setAppearance = useAppearanceStore(state => state.setAppearance);

  return (
    <ChipGroup label="Appearance">
      {OPTIONS.map(({value, label, icon}) => (
        <Chip
          key={value}
          label={label}
          icon={icon}
          selected={value === appearance}
          onPress={() => setAppearance(value)}
        />
      ))}
    </ChipGroup>
  );
}
