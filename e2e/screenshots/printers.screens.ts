import { defineScenario, EXAMPLE_LOGINS, type ScenarioContext } from '../support';

const { email } = EXAMPLE_LOGINS.clerk1;

function createSteps({ phone, capture }: ScenarioContext) {
  return {
    tapButton: (name: string) => phone.getButton(name).last().click(),
    async captureWhenShown(name: string, text: string): Promise<void> {
      await phone.getText(text).last().waitFor();
      await capture(name);
    },
  };
}

defineScenario('printer settings', { email, route: '/printer' }, async (context) => {
  const { phone, t } = context;
  const { tapButton, captureWhenShown } = createSteps(context);

  await captureWhenShown('printer-ready', t('printers.status.ready'));
  await tapButton(t('printers.test.title'));
  await captureWhenShown('printer-test-question', t('printers.test.question'));
  await phone.setPrinter({ hasPaper: false });
  await tapButton(t('printers.test.no'));
  await captureWhenShown('printer-test-failed', t('common.actions.retry'));
  await phone.setPrinter({ hasPaper: true });
  await tapButton(t('common.actions.retry'));
  await tapButton(t('printers.test.stillNo'));
  await captureWhenShown('printer-test-unclear', t('printers.test.unclear'));
  await tapButton(t('common.actions.done'));

  await phone.setBluetooth({ adapterState: 'off' });
  await tapButton(t('printers.checkAgain'));
  await captureWhenShown('printer-fault', t('printers.status.bluetooth_off'));
  await phone.getText(t('printers.types.none.hint')).click();
  await captureWhenShown('printer-none', t('printers.connect'));

  await phone.setSunmi({ isPresent: true });
  await phone.launch('/printer');
  await phone.getText(t('printers.types.sunmi.hint')).click();
  await captureWhenShown('printer-sunmi', t('printers.status.ready'));
});

defineScenario(
  'printer pairing',
  { email, route: '/printer', isPrinterPaired: false, settings: { printerType: 'none' } },
  async (context) => {
    const { phone, t } = context;
    const { tapButton, captureWhenShown } = createSteps(context);

    await phone.setBluetooth({ permission: 'denied' });
    await tapButton(t('printers.connect'));
    await captureWhenShown('pairing-denied', t('printers.bluetoothProblems.denied.title'));
    await phone.setBluetooth({ permission: 'blocked' });
    await tapButton(t('printers.pairing.allow'));
    await captureWhenShown('pairing-blocked', t('printers.bluetoothProblems.blocked.title'));
    await phone.setBluetooth({ permission: 'granted', adapterState: 'unsupported' });
    await captureWhenShown(
      'pairing-unsupported',
      t('printers.bluetoothProblems.unsupported.title'),
    );
    await phone.setBluetooth({ adapterState: 'off' });
    await captureWhenShown('pairing-off', t('printers.pairing.turnOn'));

    await phone.setBluetooth({ adapterState: 'on', isLocationOff: true });
    await captureWhenShown('pairing-paired', t('printers.pairing.scanHint'));
    await tapButton(t('printers.pairing.scan'));
    await captureWhenShown('pairing-location-off', t('printers.scanProblems.location_off.title'));
    await phone.setBluetooth({ isLocationOff: false, findsNothing: true });
    await tapButton(t('printers.pairing.scan'));
    await captureWhenShown('pairing-nothing-found', t('printers.scanProblems.nothing_found.title'));
    await phone.setBluetooth({ findsNothing: false, failsPairing: true });
    await tapButton(t('printers.pairing.scan'));
    await tapButton('MPT-II');
    await captureWhenShown('pairing-failed', t('printers.pairing.failed'));
  },
);
