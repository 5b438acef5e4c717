type Props<Value> = {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange: (value: Value) => void;
};

export default function SelectControl<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: Props<Value>) {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={event =>
          onChange(options[event.target.selectedIndex] as Value)
        }
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
