import type { ReactElement } from 'react';

import type { PreviewControls } from '../preview-window';
import { Checkbox, Section, Select } from './fields';

const MID_BILL_BYTE_COUNT = 6000;

export function PrinterSection({ printer, sunmi }: PreviewControls): ReactElement {
  const { store } = printer;
  return (
    <Section title="Printer">
      <Checkbox label="Switched on" store={store} field="isPoweredOn" />
      <Checkbox label="Has paper" store={store} field="hasPaper" />
      <Checkbox label="Cover open" store={store} field="isCoverOpen" />
      <Checkbox label="Stops taking data" store={store} field="isStalled" />
      <Checkbox label="Built into a Sunmi" store={sunmi.store} field="isPresent" />
      <Checkbox label="Overheated (Sunmi)" store={store} field="isOverheated" />
      <Select
        label="Status replies"
        store={store}
        field="statusReplies"
        options={[
          ['normal', 'Normal'],
          ['silent', 'None'],
          ['offline', 'Always offline'],
          ['malformed', 'Malformed'],
        ]}
      />
      <Select
        label="Garbles images"
        store={store}
        field="unsupportedImageMode"
        options={[
          [null, 'Never'],
          ['raster', 'Sent as GS v 0'],
          ['column', 'Sent as ESC *'],
        ]}
      />
      <button onClick={() => printer.scheduleFault(MID_BILL_BYTE_COUNT, { isPoweredOn: false })}>
        Lose power during the next bill
      </button>
    </Section>
  );
}

export function BluetoothSection({ bluetooth: { store } }: PreviewControls): ReactElement {
  return (
    <Section title="Bluetooth">
      <Select
        label="Adapter"
        store={store}
        field="adapterState"
        options={[
          ['on', 'On'],
          ['off', 'Off'],
          ['unsupported', 'Missing'],
        ]}
      />
      <Select
        label="Permission"
        store={store}
        field="permission"
        options={[
          ['granted', 'Granted'],
          ['undetermined', 'Not yet asked'],
          ['denied', 'Denied'],
          ['blocked', 'Denied for good'],
        ]}
      />
      <Checkbox label="Location is off" store={store} field="isLocationOff" />
      <Checkbox label="Search finds nothing" store={store} field="findsNothing" />
      <Checkbox label="Pairing fails" store={store} field="failsPairing" />
    </Section>
  );
}
