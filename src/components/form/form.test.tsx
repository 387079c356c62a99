import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { Button } from '@/design-system';
import { BUNDLED_CALENDAR_TABLE } from '@/domain/bikram-sambat';
import type { Language } from '@/domain/device-settings';
import { I18nProvider } from '@/i18n';

import {
  createAmountSchema,
  createCountSchema,
  createEmailSchema,
  createOptionalAmountSchema,
  createOptionalTextSchema,
  createQuantitySchema,
  createTextSchema,
  FormAmountField,
  FormTextField,
  useSchemaForm,
} from '.';

const productSchema = z.object({ name: createTextSchema(), price: createAmountSchema() });

function ProductForm({ onSubmit }: { onSubmit: (values: object) => void }): ReactElement {
  const { control, handleSubmit, setError } = useSchemaForm(productSchema, {
    name: ' Grass ',
    price: '',
  });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <FormAmountField control={control} name="price" label="Price" />
      <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
      <Button label="Reject" onPress={() => setError('name', { message: 'Taken: try again.' })} />
    </>
  );
}

function createForm(language: Language, onSubmit = jest.fn()): ReactElement {
  return (
    <I18nProvider
      language={language}
      numberingSystem={language === 'ne' ? 'devanagari' : 'latin'}
      calendar="bikram_sambat"
      calendarTable={BUNDLED_CALENDAR_TABLE}
    >
      <ProductForm onSubmit={onSubmit} />
    </I18nProvider>
  );
}

async function submitPrice(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Price'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

describe('a schema form', () => {
  it('submits parsed values', async () => {
    const onSubmit = jest.fn();
    render(createForm('en', onSubmit));
    await submitPrice('१,५००.५');
    expect(onSubmit).toHaveBeenCalledWith({ name: 'Grass', price: 150_050 });
  });

  it('shows the cause of an error and keeps the typed text', async () => {
    render(createForm('en'));
    await submitPrice('2,5');
    expect(await screen.findByRole('alert')).toHaveTextContent(/comma is in the wrong place/);
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('2,5');
  });

  it('translates a visible error when the language changes', async () => {
    render(createForm('en'));
    await submitPrice('99999999');
    expect(await screen.findByText('Enter 10,00,000 or less.')).toBeOnTheScreen();
    screen.rerender(createForm('ne'));
    expect(screen.getByText('बढीमा १०,००,००० लेख्नुहोस्।')).toBeOnTheScreen();
  });

  it('shows an error that is already translated as it is', async () => {
    render(createForm('en'));
    await userEvent.press(screen.getByRole('button', { name: 'Reject' }));
    expect(await screen.findByText('Taken: try again.')).toBeOnTheScreen();
  });
});

describe('field schemas', () => {
  it.each<[string, unknown, z.ZodMiniType]>([
    ['  ', null, createOptionalTextSchema()],
    ['', null, createOptionalAmountSchema()],
    ['0', 0, createOptionalAmountSchema()],
    ['2.5', 2500, createQuantitySchema('cft')],
    [' Sita@Example.com ', 'sita@example.com', createEmailSchema()],
  ])('convert %j to %j', (text, expected, schema) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it.each<[string, string, z.ZodMiniType]>([
    [' ', 'validation.required', createTextSchema()],
    ['abcd', 'validation.tooLong|3', createOptionalTextSchema(3)],
    ['2.5', 'validation.number.not_whole', createQuantitySchema('piece')],
    ['0', 'validation.tooSmall|1', createCountSchema({ min: 1, max: 6 })],
    ['7', 'validation.number.too_large|6', createCountSchema({ max: 6 })],
    ['sita@', 'validation.email', createEmailSchema()],
  ])('refuse %j with %s', (text, expected, schema) => {
    expect(schema.safeParse(text).error?.issues.map(({ message }) => message)).toEqual([expected]);
  });
});
