import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';

type Name = string | RegExp;

/** Runs `action`, then lets the promises and the query notifications that it started finish. */
export async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await new Promise(resolve => setTimeout(resolve));
  });
}

async function pressByRole(role: string, name: Name) {
  const element = await screen.findByRole(role, { name, disabled: false });
  await runAndSettle(() => fireEvent.press(element));
}

export const pressButton = (name: Name) => pressByRole('button', name);
export const pressRadio = (name: Name) => pressByRole('radio', name);
export const openTab = (name: string) => pressByRole('tab', name);

export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(input, text));
}

/** Chooses `value` in the wheel of the `SelectField` with `label`. */
export async function selectOption(label: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${label},`));
  fireEvent(await screen.findByLabelText(`${label} options`), 'valueChange', value);
  await pressButton('Done');
}

export async function selectDate(label: string, date: string): Promise<void> {
  await pressButton(new RegExp(`^${label},`));
  await runAndSettle(() => fireEvent(screen.getByTestId('date-picker'), 'change', date));
}

/** A recycled list row keeps its index in the tree, so only its `top` style gives its order. */
function getRowOffset(element: ReturnType<typeof screen.getByRole> | null): number {
  if (!element) return 0;
  const { top } = StyleSheet.flatten<ViewStyle>([element.props.style]);
  return typeof top === 'number' && top > 0 ? top : getRowOffset(element.parent);
}

/** Returns the accessible names of the buttons that match `pattern`, in screen order. */
export function listButtonNames(pattern: RegExp): string[] {
  return screen
    .queryAllByRole('button', { name: pattern })
    .sort((first, second) => getRowOffset(first) - getRowOffset(second))
    .map(button => String(button.props.accessibilityLabel));
}

export async function openNewRecordEditor(): Promise<void> {
  await pressButton('Add a record');
  await pressButton(/^Enter without a photo/);
}

export async function openRecord(title: string): Promise<void> {
  await openTab('Records');
  await pressButton(new RegExp(`^${title},`));
  await screen.findByRole('heading', { name: title });
}

/** Presses Save, and waits for the detail of the record with `title`. */
export async function saveAndOpenDetail(title: string): Promise<void> {
  await pressButton('Save');
  await screen.findByRole('heading', { name: title });
}
