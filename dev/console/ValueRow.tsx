import type { ReactElement } from 'react';

/** A value to type into the app. A click copies it. */
export function ValueRow({
  label,
  caption,
  value,
}: {
  label: string;
  caption?: string;
  value: string;
}): ReactElement {
  return (
    <div className="row">
      <div>
        <strong>{label}</strong>
        {caption && <p className="caption">{caption}</p>}
      </div>
      <button className="copy" title="Copy">
        {value}
      </button>
    </div>
  );
}
