/** User actions. Each finds its control by accessible name, and resolves when the app is idle. */
import type { CalendarDate } from '@siltline/domain/dates';
import { fireEvent, screen } from '@testing-library/react-native';
import { runAction } from './phone';

type Name = string | RegExp;

const PRESSABLE_ROLE_PATTERN = /^(button|tab|link|radio|checkbox)$/;

/** By default presses the last match, because dialogs and later screens are last in the tree. */
export async function press(name: Name, index = -1) {
  const control = screen.getAllByRole(PRESSABLE_ROLE_PATTERN, { name }).at(index)!;
  await runAction(() => fireEvent.press(control));
}

export async function pressInOrder(...names: Name[]) {
  for (const name of names) await press(name);
}

/** Replaces the text of the input named `label`. */
export async function enterText(label: Name, text: string) {
  const input = screen.getByLabelText(label);
  await runAction(() => fireEvent.changeText(input, text));
}

export async function enterTexts(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
}

export async function setSwitch(label: Name, value: boolean) {
  const control = screen.getByLabelText(label);
  await runAction(() => fireEvent(control, 'valueChange', value));
}

async function openPicker(label: string) {
  if (!screen.queryByTestId(`${label} picker`)) await press(label);
  return screen.getByTestId(`${label} picker`);
}

export async function chooseOption(label: string, optionLabel: string) {
  const picker = await openPicker(label);
  const option = picker.props.items.find((item: any) => item.label === optionLabel);
  if (!option) throw new Error(`The picker "${label}" has no option "${optionLabel}".`);
  await runAction(() => fireEvent(picker, 'valueChange', option.value));
}

/** The native picker keeps the time of day that it was given, which is local noon. */
export async function chooseDate(label: string, date: CalendarDate) {
  const picker = await openPicker(label);
  const nativeEvent = { timestamp: new Date(`${date}T12:00`).getTime() };
  await runAction(() => fireEvent(picker, 'change', { nativeEvent }));
}

/** Sends the event of the native header's back button. */
export async function pressBack() {
  const topScreen = screen.UNSAFE_root.findAll(({ props }) => props.onHeaderBackButtonClicked).at(
    -1,
  )!;
  await runAction(() => fireEvent(topScreen, 'headerBackButtonClicked'));
}

export async function signIn({ email, password }: { email: string; password: string }) {
  await enterTexts({ Email: email, Password: password });
  await press('Sign in');
}
