import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Bitmap } from '@/printing/bitmap';

import { readPaper } from '../../printer/read-paper';
import { convertBitmapToRgba } from '../../printer/read-qr';
import type { PrintedJob } from '../../printer/simulated-printer';
import type { PreviewControls } from '../preview-window';
import { Section } from './fields';

function convertBitmapToDataUrl(bitmap: Bitmap | null): string | null {
  if (!bitmap?.width || !bitmap.height) return null;
  const { width, height } = bitmap;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const imageData = new ImageData(convertBitmapToRgba(bitmap), width, height);
  canvas.getContext('2d')?.putImageData(imageData, 0, 0);
  return canvas.toDataURL();
}

interface PrintedPaperProps {
  job: PrintedJob;
  onHoldUp: (code: string) => void;
}

function PrintedPaper({ job, onHoldUp }: PrintedPaperProps): ReactElement {
  const { bitmap, qrText } = useMemo(() => readPaper(job), [job]);
  const imageUrl = useMemo(() => convertBitmapToDataUrl(bitmap), [bitmap]);
  return (
    <figure>
      {qrText !== null && (
        <div className="row">
          <button onClick={() => onHoldUp(qrText)}>Hold up to the camera</button>
          <button onClick={() => void navigator.clipboard.writeText(qrText)}>Copy its code</button>
        </div>
      )}
      {imageUrl && <img src={imageUrl} alt="Printed paper" />}
      {job.isGarbled && <p>The printer printed random symbols.</p>}
      {job.isTruncated && <p>The print stopped partway.</p>}
    </figure>
  );
}

export function PaperRoll({ printer, store }: PreviewControls): ReactElement {
  const jobs = useStore(printer.store, (state) => state.jobs);
  const holdUp = (cameraCode: string): void => store.setState({ cameraCode });
  return (
    <div className="paper-roll">
      <Section title="Paper, newest first">
        {jobs.length === 0 && <p>Bills appear here, decoded from the bytes sent to the printer.</p>}
        {jobs
          .map((job, index) => <PrintedPaper key={index} job={job} onHoldUp={holdUp} />)
          .reverse()}
      </Section>
    </div>
  );
}
