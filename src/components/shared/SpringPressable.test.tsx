import { fireEvent, render, screen } from '@testing-library/react-native';

import { SpringPressable } from './SpringPressable';

it('offers a long press as an accessibility action', () => {
  const onLongPress = jest.fn();
  render(<SpringPressable longPressLabel="More options" onLongPress={onLongPress} />);
  const button = screen.getByRole('button');
  const [action] = button.props.accessibilityActions;

  fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: action.name } });

  expect(action.label).toBe('More options');
  expect(onLongPress).toHaveBeenCalledTimes(1);
});
