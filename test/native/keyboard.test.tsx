import { render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { ModalLayer } from '@/components/ui/ModalLayer';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/lib/toast';

afterEach(() => jest.restoreAllMocks());

test('opening a modal dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  render(<ModalLayer label="Test modal" onClose={() => {}} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('the Next key submits a field without blurring it', () => {
  render(<TextField label="Email" returnKeyType="next" />);

  expect(screen.getByLabelText('Email')).toHaveProp('submitBehavior', 'submit');
});

test('a multiline field leaves scrolling to its parent', () => {
  render(<TextField label="Notes" multiline />);

  expect(screen.getByLabelText('Notes')).toHaveProp('scrollEnabled', false);
});

test.each([
  ['top', true],
  ['bottom', false],
])('a toast is at the %s when Keyboard.isVisible() is %s', (position, isVisible) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isVisible);
  jest.spyOn(Toast, 'show');

  showToast('Saved');

  expect(Toast.show).toHaveBeenCalledWith(expect.objectContaining({ position }));
});
