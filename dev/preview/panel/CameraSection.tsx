import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import type { PreviewControls } from '../preview-window';
import { Checkbox, Section, Select } from './fields';

export function CameraSection({ store }: PreviewControls): ReactElement {
  const cameraCode = useStore(store, (state) => state.cameraCode);
  const [text, setText] = useState('');
  return (
    <Section title="Camera">
      <Checkbox label="Phone has a camera" store={store} field="hasCamera" />
      <Select
        label="Permission"
        store={store}
        field="cameraPermission"
        options={[
          ['granted', 'Granted'],
          ['undetermined', 'Not yet asked'],
          ['denied', 'Denied'],
          ['blocked', 'Denied for good'],
        ]}
      />
      <Select
        label="Answer when asked"
        store={store}
        field="cameraPermissionAnswer"
        options={[
          ['granted', 'Allow'],
          ['denied', 'Deny'],
          ['blocked', 'Deny for good'],
        ]}
      />
      <div className="row">
        <input
          aria-label="Text of a QR code"
          placeholder="Text of a QR code"
          value={text}
          onChange={({ target }) => setText(target.value)}
        />
        <button disabled={text === ''} onClick={() => store.setState({ cameraCode: text })}>
          Hold up
        </button>
      </div>
      {cameraCode !== null && (
        <div className="row">
          <code>{cameraCode}</code>
          <button onClick={() => store.setState({ cameraCode: null })}>Take away</button>
        </div>
      )}
    </Section>
  );
}
