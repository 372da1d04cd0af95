import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Modal, ScrollView, TextInput } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import { setFontScale } from '@/__tests__/support/fontScale';
import { pressButton, requestModalClose } from '@/__tests__/support/interactions';
import { renderSignedIn } from '@/__tests__/support/renderSignedIn';
import { ActionSheet } from '@/components/ui/modals/ActionSheet';
import { Dialog } from '@/components/ui/modals/Dialog';
import { Sheet } from '@/components/ui/modals/Sheet';

afterEach(() => jest.restoreAllMocks());

function renderSheet(props = {}) {
  return renderSignedIn(<Sheet title="Form" isVisible onClose={jest.fn()} {...props} />);
}

function renderDialog(props = {}) {
  return renderSignedIn(
    <Dialog
      title="Delete it?"
      confirmLabel="Delete"
      isVisible
      onConfirm={jest.fn()}
      onClose={jest.fn()}
      {...props}
    />,
  );
}

function emitKeyboardEvent(eventName) {
  jest
    .mocked(KeyboardEvents.addListener)
    .mock.calls.filter(([name]) => name === eventName)
    .forEach(([, listener]) => listener(KeyboardController.state()));
}

function ShareMenu({ onShare, shouldClose }) {
  const [isVisible, setIsVisible] = useState(true);
  const actions = [{ label: 'Share', icon: 'share', onPress: onShare }];
  return (
    <ActionSheet
      title="Menu"
      actions={actions}
      isVisible={isVisible}
      onClose={() => setIsVisible(!shouldClose)}
    />
  );
}

test('an action does not run while its sheet is on screen', async () => {
  const onShare = jest.fn();
  await renderSignedIn(<ShareMenu onShare={onShare} shouldClose={false} />);

  await pressButton('Share');

  expect(onShare).not.toHaveBeenCalled();
});

test('an action runs once its sheet has been dismissed', async () => {
  const onShare = jest.fn();
  await renderSignedIn(<ShareMenu onShare={onShare} shouldClose />);

  await pressButton('Share');

  expect(onShare).toHaveBeenCalledTimes(1);
});

test('a sheet pads itself for the keyboard', async () => {
  await renderSheet();

  expect(screen.UNSAFE_queryByProps({ behavior: 'padding' })).not.toBeNull();
});

test('a sheet scrolls to the label of the focused input when the keyboard appears', async () => {
  const input = { measureLayout: (_container, reportPosition) => reportPosition(0, 348) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  await renderSheet();

  emitKeyboardEvent('keyboardDidShow');

  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).toHaveBeenCalledWith({ y: 300 });
});

test('a sheet reports its presentation after the modal is shown', async () => {
  const onPresented = jest.fn();
  await renderSheet({ onPresented });

  screen.UNSAFE_getAllByType(Modal)[0].props.onShow();

  await waitFor(() => expect(onPresented).toHaveBeenCalled());
});

test("a confirming dialog ignores Android's back button", async () => {
  const onClose = jest.fn();
  await renderDialog({ isConfirming: true, onClose });

  await requestModalClose();

  expect(onClose).not.toHaveBeenCalled();
});

test('a confirming dialog ignores a tap outside', async () => {
  const onClose = jest.fn();
  await renderDialog({ isConfirming: true, onClose });

  await fireEventAsync.press(screen.UNSAFE_getByProps({ tabIndex: -1 }));

  expect(onClose).not.toHaveBeenCalled();
});

test("with large text, a dialog's buttons scroll with its message", async () => {
  setFontScale(2);

  await renderDialog({ message: "This can't be undone." });

  const content = within(screen.UNSAFE_getByType(ScrollView));
  expect(content.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
