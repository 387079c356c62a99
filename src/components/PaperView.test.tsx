import { render, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { buildBillOptions, SAMPLE_BILLS } from '@test/paper-samples';

import { ThemeProvider } from '@/design-system';
import { createBillDocument } from '@/printing';

import { PaperView } from './PaperView';

const { bill } = SAMPLE_BILLS.grass;

beforeEach(() => {
  render(
    <ThemeProvider scheme="dark" language="en">
      <PaperView document={createBillDocument(bill, buildBillOptions())} />
    </ThemeProvider>,
  );
});

describe('PaperView', () => {
  it('reads a row to a screen reader as one item', () => {
    expect(screen.getByLabelText(/^Total, Rs\s150\.00$/)).toBeOnTheScreen();
  });

  it('draws black text in the dark theme', () => {
    expect(screen.getByText(bill.billNo)).toHaveStyle({ color: '#000000' });
  });

  it('draws the purji as a labelled QR code on white', () => {
    expect(screen.getByRole('image', { name: 'QR code: Grass purji' })).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(QRCode).props).toMatchObject({
      value: bill.purji?.code,
      backgroundColor: '#FFFFFF',
    });
  });
});
