import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { Language } from '@/domain/device-settings';

import {
  Avatar,
  Button,
  ChipGroup,
  Screen,
  Sheet,
  Stepper,
  type StepperProps,
  SwitchRow,
  Text,
  ThemeProvider,
} from '.';

const INSETS = { top: 24, bottom: 16, left: 0, right: 0 };

function renderThemed(element: ReactElement, language: Language = 'en'): void {
  render(element, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={INSETS}>
        <ThemeProvider scheme="light" language={language}>
          {children}
        </ThemeProvider>
      </SafeAreaInsetsContext>
    ),
  });
}

describe('Text', () => {
  it.each([
    ['en', 'Sita', 'Inter_400Regular'],
    ['en', 'सीता', 'NotoSansDevanagari_500Medium'],
    ['ne', 'Sita', 'NotoSansDevanagari_500Medium'],
  ] as const)('in language %s draws %s with %s', (language, content, fontFamily) => {
    renderThemed(<Text>{content}</Text>, language);
    expect(screen.getByText(content)).toHaveStyle({ fontFamily });
  });
});

describe('Avatar', () => {
  it.each([
    [' sita', 'S'],
    ['राम', 'रा'],
    ['प्रेम', 'प्रे'],
  ])('abbreviates %s to %s', (name, expected) => {
    renderThemed(<Avatar name={name} />);
    expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('Button', () => {
  it('includes the trailing amount in its accessible name', async () => {
    const onPress = jest.fn();
    renderThemed(<Button label="Save" trailingText="Rs 150.00" onPress={onPress} />);
    await userEvent.press(screen.getByRole('button', { name: 'Save, Rs 150.00' }));
    expect(onPress.mock.calls).toEqual([[]]);
  });

  it('ignores presses while loading', async () => {
    const onPress = jest.fn();
    renderThemed(<Button label="Save" isLoading onPress={onPress} />);
    await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('choices', () => {
  it('exposes the options of a ChipGroup as radio buttons', async () => {
    const onChange = jest.fn();
    const options = [
      { value: 'cash', label: 'Cash' },
      { value: 'digital', label: 'Digital' },
    ];
    renderThemed(<ChipGroup label="Payment" options={options} value="cash" onChange={onChange} />);
    expect(screen.getByRole('radio', { name: 'Cash' })).toBeChecked();
    await userEvent.press(screen.getByRole('radio', { name: 'Digital', checked: false }));
    expect(onChange).toHaveBeenCalledWith('digital');
  });

  it('toggles a SwitchRow from anywhere in the row', async () => {
    const onValueChange = jest.fn();
    renderThemed(<SwitchRow title="Active" value onValueChange={onValueChange} />);
    await userEvent.press(screen.getByRole('switch', { name: 'Active', checked: true }));
    expect(onValueChange).toHaveBeenCalledWith(false);
  });
});

describe('Stepper', () => {
  function renderStepper(props: Partial<StepperProps>): jest.Mock {
    const onChangeText = jest.fn();
    renderThemed(
      <Stepper
        label="Adults"
        value="2"
        numberingSystem="latin"
        onChangeText={onChangeText}
        {...props}
      />,
    );
    return onChangeText;
  }

  it('adds one to a decimal value', async () => {
    const onChangeText = renderStepper({ value: '2.5' });
    await userEvent.press(screen.getByRole('button', { name: 'Increase Adults' }));
    expect(onChangeText).toHaveBeenCalledWith('3.5');
  });

  it('stops at the minimum', async () => {
    const onChangeText = renderStepper({ value: '1.5', min: 1 });
    await userEvent.press(screen.getByRole('button', { name: 'Decrease Adults' }));
    expect(onChangeText).toHaveBeenCalledWith('1');
  });

  it('disables the plus button at the maximum', () => {
    renderStepper({ max: 2 });
    expect(screen.getByRole('button', { name: 'Increase Adults' })).toBeDisabled();
  });

  it('shows Devanagari digits and reports Latin ones', () => {
    const onChangeText = renderStepper({ numberingSystem: 'devanagari' });
    fireEvent.changeText(screen.getByDisplayValue('२'), '२5');
    expect(onChangeText).toHaveBeenCalledWith('25');
  });
});

describe('Sheet', () => {
  function createSheet(isOpen: boolean, onClose: () => void): ReactElement {
    return (
      <Sheet isOpen={isOpen} onClose={onClose} title="Customer">
        <Text>Sita</Text>
      </Sheet>
    );
  }

  it('shows its content only while open', async () => {
    renderThemed(createSheet(true, jest.fn()));
    expect(await screen.findByText('Sita')).toBeOnTheScreen();
    screen.rerender(createSheet(false, jest.fn()));
    expect(screen.queryByText('Sita')).toBeNull();
  });

  it('closes on the Android back button', async () => {
    const onClose = jest.fn();
    renderThemed(createSheet(true, onClose));
    await screen.findByText('Sita');
    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });
});

describe('Screen', () => {
  it('names its back button in the current language', async () => {
    const onBack = jest.fn();
    renderThemed(<Screen title="बिल" onBack={onBack} />, 'ne');
    await userEvent.press(screen.getByRole('button', { name: 'पछाडि' }));
    expect(onBack).toHaveBeenCalledTimes(1);
  });
});
