import type {ReactElement, ReactNode} from 'react';
import {DevicePanel, type DevicePanelProps} from './DevicePanel';
import './preview.css';

/** Shows the app in a phone-sized frame beside the panel. In a narrow window the app fills it, above the panel. */
export function PreviewPage({
  children,
  ...panelProps
}: DevicePanelProps & {children: ReactNode}): ReactElement {
  return (
    <div className="preview">
      <div className="phone" data-testid="phone">
        {children}
      </div>
      <DevicePanel {...panelProps} />
    </div>
  );
}
