import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SharedFile } from '@/services/services';

import type { PreviewControls } from '../preview-window';
import { Checkbox, Section, Select } from './fields';

function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([Uint8Array.from(bytes)], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function PhoneSection({ store }: PreviewControls): ReactElement {
  const sharedFiles = useStore(store, (state) => state.sharedFiles);
  const settingsPage = useStore(store, (state) => state.openedSettingsPages.at(-1));
  return (
    <Section title="Phone">
      <Checkbox label="Airplane mode" store={store} field="isAirplaneMode" />
      <Checkbox label="Wi-Fi that never answers" store={store} field="isNetworkStalled" />
      <Checkbox label="Storage is full" store={store} field="isStorageFull" />
      <Select
        label="Clock"
        store={store}
        field="clockOffsetMs"
        options={[
          [0, 'Correct'],
          [10 * millisecondsInMinute, '10 minutes ahead'],
          [millisecondsInDay, '1 day ahead'],
          [8 * millisecondsInDay, '8 days ahead'],
          [-millisecondsInDay, '1 day behind'],
        ]}
      />
      {settingsPage && <p>The app opened the system’s {settingsPage} settings.</p>}
      {sharedFiles.map((file, index) => (
        <button key={index} onClick={() => downloadFile(file)}>
          Download {file.name}
        </button>
      ))}
    </Section>
  );
}
