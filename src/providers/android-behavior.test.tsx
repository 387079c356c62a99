import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import {
  AccessibilityInfo,
  AppState,
  type AppStateStatus,
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  TextInput,
} from 'react-native';
import ActionSheet, { ScrollView as SheetScrollView } from 'react-native-actions-sheet';

import { showToast } from '@/store/toast.store';
import { buildCustomer, buildSale } from '@test/factories';
import {
  act,
  advanceTime,
  fillFields,
  fireEvent,
  press,
  renderApp,
  screen,
  within,
} from '@test/render-app';
import { renderCounter } from '@test/sell-screen';
import { createTestOffice } from '@test/test-office';

const SHEET_ANIMATION_MS = 300;
const WINDOW_HEIGHT = 760;
const KEYBOARD_TOP = 460;
const mockInsets = { top: 24, right: 0, bottom: 48, left: 0 };

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaInsets: () => mockInsets,
}));

type Listener = (state: AppStateStatus) => boolean | null | undefined | void;

const backListeners = new Set<Listener>();
const appStateListeners = new Set<Listener>();

function subscribe(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => subscribe(backListeners, listener as Listener));
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_, listener) => subscribe(appStateListeners, listener));
});

/** Dispatches as Android does: to the top modal, else to the newest listener first. */
async function pressBack(): Promise<'handled' | 'exited'> {
  const topModal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  let isHandled = true;
  act(() => {
    if (topModal) topModal.props.onRequestClose();
    else isHandled = [...backListeners].reverse().some((listener) => listener('active'));
  });
  await advanceTime(SHEET_ANIMATION_MS);
  return isHandled ? 'handled' : 'exited';
}

async function setAppState(state: AppStateStatus): Promise<void> {
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTime(0);
}

async function openCustomerPicker() {
  const testOffice = createTestOffice();
  testOffice.office.putEntity('customer', buildCustomer());
  const app = await renderCounter({ testOffice });
  await press(/Grass/, 'radio');
  await press(/customer/i);
  return app;
}

async function openFilledCustomerSheet() {
  const { t } = await openCustomerPicker();
  await press(t('customers.add'));
  const firstRenderProps = screen.UNSAFE_getByType(ActionSheet).props;
  await fillFields({ [t('customers.fields.name')]: 'Maya' });
  return { t, firstRenderProps };
}

function getStatusBarStyle(): string {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1)?.props.style;
}

describe('the back button', () => {
  it.each(['/tickets', '/scan', '/more'])('returns from %s to Sell, then exits', async (route) => {
    const { view } = await renderCounter();
    act(() => router.navigate(route));

    expect(await pressBack()).toBe('handled');
    expect(view.getPathname()).toBe('/');
    expect(await pressBack()).toBe('exited');
  });

  it("exits from a guard's first tab", async () => {
    await renderApp({ signInAs: 'guard' });

    expect(await pressBack()).toBe('exited');
  });

  it('closes a sheet and keeps the sale behind it', async () => {
    await openCustomerPicker();

    await pressBack();

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    expect(screen.getByRole('radio', { name: /Grass/ })).toBeChecked();
  });

  it('asks before it discards a filled sheet, and then cancels the question', async () => {
    const { t } = await openFilledCustomerSheet();

    await pressBack();
    expect(screen.getByText(t('common.discardChanges.title'))).toBeOnTheScreen();

    await pressBack();
    expect(screen.queryByText(t('common.discardChanges.title'))).toBeNull();
    expect(screen.getByDisplayValue('Maya')).toBeOnTheScreen();
  });
});

describe('a sheet', () => {
  it('asks before a swipe discards it, although the swipe handler is never updated', async () => {
    const { t, firstRenderProps } = await openFilledCustomerSheet();

    act(() => expect(firstRenderProps.onRequestClose()).toBe(false));

    expect(screen.getByText(t('common.discardChanges.title'))).toBeOnTheScreen();
  });

  it('scrolls its list with the scroll view that shares touches with its pan gesture', async () => {
    await openCustomerPicker();

    const scrollView = screen.UNSAFE_getByType(SheetScrollView);

    expect(within(scrollView).getByText(buildCustomer().name)).toBeOnTheScreen();
  });

  it('hides its backdrop from TalkBack, which then starts on the heading', async () => {
    await openCustomerPicker();

    const [backdrop] = screen.getAllByRole('button', { name: 'Close' });

    expect(backdrop).toHaveProp('importantForAccessibility', 'no');
  });

  it('asks before Back discards a typed reason for a void', async () => {
    const sale = buildSale();
    const { t, database } = await renderApp({ signInAs: 'admin', isOnline: false });
    act(() => database.outbox.save({ type: 'bill', data: sale }));
    act(() => router.push(`/receipt/${sale.id}`));
    await press(t('receipt.moreActions'));
    await press(t('receipt.voidBill'));
    await fillFields({ [t('bills.void.reason')]: 'Wrong quantity typed' });

    await pressBack();

    expect(screen.getByText(t('common.discardChanges.title'))).toBeOnTheScreen();
  });

  it('focuses the code field only after its window is shown', async () => {
    const { t } = await renderApp({ signInAs: 'guard' });
    await press(t('scanning.manualEntry.title'));
    const { focus } = screen.UNSAFE_getByType(TextInput).instance;
    expect(screen.getByLabelText(t('scanning.manualEntry.label'))).not.toHaveProp('autoFocus');

    act(() => screen.UNSAFE_getByType(Modal).props.onShow());
    await advanceTime(SHEET_ANIMATION_MS);

    expect(focus).toHaveBeenCalledTimes(1);
  });
});

describe('a stepper', () => {
  it('selects its text on focus only, not when typing changes its width', async () => {
    await renderCounter();
    await press(/Grass/, 'radio');
    const input = screen.getByDisplayValue('1');
    expect(input).toHaveProp('selectTextOnFocus', true);

    fireEvent(input, 'focus');

    expect(input).toHaveProp('selectTextOnFocus', false);
  });
});

describe('a toast', () => {
  const toast = {
    tone: 'error',
    message: 'The printer is off',
    action: { label: 'Retry', onPress: () => undefined },
  } as const;

  it("is drawn in an open sheet's window, which covers the app's", async () => {
    await openCustomerPicker();

    act(() => showToast(toast));

    expect(screen.getAllByText(toast.message)).toHaveLength(1);
    expect(within(screen.UNSAFE_getByType(Modal)).getByText(toast.message)).toBeOnTheScreen();
  });

  it('outlives the sheet and is announced to TalkBack once', async () => {
    await openCustomerPicker();
    act(() => showToast(toast));

    await pressBack();

    expect(screen.getByText(toast.message)).toBeOnTheScreen();
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      [toast.message],
    ]);
  });
});

describe('an edge-to-edge window', () => {
  it('keeps the tabs above the navigation bar', async () => {
    await renderApp({ route: '/more' });

    expect(screen.UNSAFE_getByProps({ role: 'tablist' }).children[0]).toHaveStyle({
      paddingBottom: mockInsets.bottom,
    });
  });

  it('ends a form at the top of the keyboard, counting the navigation bar once', async () => {
    await renderApp({ route: '/customer-form' });
    const getContainer = () =>
      screen
        .UNSAFE_getAllByType(KeyboardAvoidingView)
        .at(-1)!
        .find((node) => typeof node.type === 'string');
    const layout = { x: 0, y: 0, width: 360, height: WINDOW_HEIGHT };
    fireEvent(getContainer(), 'layout', { persist: jest.fn(), nativeEvent: { layout } });

    act(() =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: KEYBOARD_TOP } }),
    );
    await advanceTime(0);

    expect(getContainer()).toHaveStyle({
      paddingBottom: WINDOW_HEIGHT - KEYBOARD_TOP - mockInsets.bottom,
    });
    act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  });

  it('has light status bar icons on the green header and dark ones on a plain screen', async () => {
    await renderApp({ route: '/more', settings: { theme: 'light' } });
    expect(getStatusBarStyle()).toBe('light');

    act(() => router.push('/settings'));
    expect(getStatusBarStyle()).toBe('dark');

    await pressBack();
    expect(getStatusBarStyle()).toBe('light');
  });
});

describe('a phone that sleeps', () => {
  it('shows the next date on resume, although no timer has run', async () => {
    await renderApp({ route: '/more' });
    await setAppState('background');

    jest.setSystemTime(new Date('2027-01-11T02:00:00.000Z'));
    await setAppState('active');

    expect(screen.getByText('27 Poush 2083')).toBeOnTheScreen();
  });

  it('changes the date at midnight after resuming just before it', async () => {
    await renderApp({ route: '/more' });
    await setAppState('background');
    jest.setSystemTime(new Date('2027-01-10T18:14:55.000Z'));
    await setAppState('active');

    await advanceTime(5_000);

    expect(screen.getByText('27 Poush 2083')).toBeOnTheScreen();
  });

  it('releases the camera until it resumes', async () => {
    const { device } = await renderApp({ signInAs: 'guard' });

    await setAppState('background');
    expect(device.state.scanner).toBeNull();

    await setAppState('active');
    expect(device.state.scanner).not.toBeNull();
  });
});
