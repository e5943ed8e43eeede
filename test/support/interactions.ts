/** Operates the app's controls by role and label, once they are available. */
import { screen, userEvent } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits for one enabled control with this role and name, then presses it. */
export async function pressControl(role: string, name: Name): Promise<void> {
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export function openTab(title: string): Promise<void> {
  return pressControl('tab', new RegExp(`^${title}`));
}

/** Replaces the text of the input with this label. */
export async function fillField(label: Name, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
