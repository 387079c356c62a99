import { advanceTime, fireEvent, screen } from './render-app';

/** Presses a control and lets validation, navigation and a sync finish. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'switch' = 'button',
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

/** Replaces the text of each field, by its label. */
export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await advanceTime(0);
}
