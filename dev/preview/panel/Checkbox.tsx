import type {ReactNode} from 'react';

interface Props {
  label: string;
  onChange: (checked: boolean) => void;
}

export function Checkbox({label, onChange}: Props): ReactNode {
  return (
    <label>
      <input
        type="checkbox"
        onChange={event => onChange(event.target.checked)}
      />{' '}
      {label}
    </label>
  );
}
