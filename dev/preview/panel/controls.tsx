import { useState, type ChangeEvent, type ReactNode } from 'react';

import type { PreviewDevice } from '../device/createPreviewDevice';
import type { PreviewSettings } from '../previewSettings';

export interface SettingsSectionProps {
  device: PreviewDevice;
  settings: PreviewSettings;
  onChange: (changes: Partial<PreviewSettings>) => void;
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Checkbox({ label, value, onChange }: ControlProps<boolean>) {
  return (
    <label>
      <input
        type="checkbox"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: readonly Value[] }) {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

interface FileInputProps {
  label: string;
  accept: string;
  onSelect: (file: File) => Promise<void>;
}

export function FileInput({ label, accept, onSelect }: FileInputProps) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleChange(event: ChangeEvent<HTMLInputElement>) {
    const file = event.target.files?.[0];
    setErrorMessage(null);
    if (file) {
      onSelect(file).catch((error: Error) => setErrorMessage(error.message));
    }
  }

  return (
    <>
      <label>
        {label}
        <input type="file" accept={accept} onChange={handleChange} />
      </label>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}
