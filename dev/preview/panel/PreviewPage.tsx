import './panel.css';

import { type ReactElement, useEffect, useRef, useState } from 'react';

import { CONTROLS_READY_EVENT, type PreviewControls } from '../preview-window';
import { CameraSection } from './CameraSection';
import { PaperRoll } from './PaperRoll';
import { PhoneSection } from './PhoneSection';
import { BluetoothSection, PrinterSection } from './PrinterSections';

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<PreviewControls>();

  useEffect(() => {
    const readControls = (): void => setControls(frameRef.current?.contentWindow?.salpatPreview);
    window.addEventListener(CONTROLS_READY_EVENT, readControls);
    return () => window.removeEventListener(CONTROLS_READY_EVENT, readControls);
  }, []);

  return (
    <main className="preview">
      <iframe ref={frameRef} className="phone" title="Salpat" src={window.location.href} />
      {controls && (
        <div className="panel">
          <div className="switches">
            <PhoneSection {...controls} />
            <CameraSection {...controls} />
            <PrinterSection {...controls} />
            <BluetoothSection {...controls} />
          </div>
          <PaperRoll {...controls} />
        </div>
      )}
    </main>
  );
}
