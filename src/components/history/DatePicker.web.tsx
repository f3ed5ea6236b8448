import { useRef, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';
import { DateButton } from './DateButton';
import type { DatePickerProps } from './DatePicker';

// Safari on iOS opens its picker only for a direct tap, so the invisible input covers the button.
const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
  // Safari on iOS zooms the page when an input with smaller text gets the focus.
  fontSize: 16,
};

export function DatePicker({
  date,
  minimumDate,
  maximumDate,
  label,
  onChange,
}: DatePickerProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);

  function showPicker(): void {
    inputRef.current?.showPicker();
  }

  return (
    <View>
      <DateButton label={label} onPress={showPicker} />
      <input
        ref={inputRef}
        type="date"
        required
        aria-hidden
        tabIndex={-1}
        value={date}
        min={minimumDate}
        max={maximumDate}
        style={INPUT_STYLE}
        onClick={showPicker}
        onChange={({ target }) => target.validity.valid && onChange(target.value)}
      />
    </View>
  );
}
