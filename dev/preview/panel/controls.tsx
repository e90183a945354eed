import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';

interface CardProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Card({ icon, title, children }: CardProps): ReactNode {
  return (
    <section className="card" aria-label={title}>
      <h2>
        <Icon name={icon} size={18} color="primary" />
        {title}
      </h2>
      {children}
    </section>
  );
}

export function Toggle({ label, value, onChange }: ControlProps<boolean>): ReactNode {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}

export function Slider(
  props: ControlProps<number> & { max: number; valueText: string },
): ReactNode {
  return (
    <label className="row">
      {props.label}
      <input
        type="range"
        max={props.max}
        value={props.value}
        onChange={({ target }) => props.onChange(target.valueAsNumber)}
      />
      <span className="slider-value">{props.valueText}</span>
    </label>
  );
}

/** `options` maps each label to its value. */
export function Choice<Value>(
  props: ControlProps<Value> & { options: Record<string, Value> },
): ReactNode {
  return (
    <div className="row">
      {props.label}
      <div className="choice" role="group" aria-label={props.label}>
        {Object.entries(props.options).map(([label, value]) => (
          <button
            key={label}
            aria-pressed={value === props.value}
            onClick={() => props.onChange(value)}
          >
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
