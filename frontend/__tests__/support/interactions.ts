import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

/** Presses the last match, which is the topmost modal's button when the screen has one of the same name. */
export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(screen.getAllByRole('button', { name }).at(-1));
}

export async function pressControl(role: string, name: string | RegExp) {
  await fireEventAsync.press(screen.getByRole(role, { name }));
}

export async function chooseOption(name: string | RegExp) {
  await pressControl('radio', name);
}

export async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}

/** Presses Android's back button over the topmost modal. */
export async function requestModalClose() {
  const modal = screen.UNSAFE_getAllByType(Modal).findLast(({ props }) => props.visible);
  await act(async () => modal.props.onRequestClose());
}

export async function attachImage() {
  await pressButton('Add image');
  await pressButton(/Choose from gallery/);
}
