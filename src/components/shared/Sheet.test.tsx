import { screen } from '@testing-library/react-native';

import { Sheet } from './Sheet';
import { Text } from './Text';
import { renderWithProviders } from '../../../dev/testing/render';

jest.useFakeTimers();

function Page({ isOpen }) {
  return (
    <>
      <Text>Behind</Text>
      <Sheet isOpen={isOpen} label="Details" onClose={jest.fn()}>
        <Text>Inside</Text>
      </Sheet>
    </>
  );
}

it('hides the screen from screen readers while it is open', async () => {
  await renderWithProviders(<Page isOpen />);

  await screen.findByText('Inside');

  expect(screen.queryByText('Behind')).not.toBeOnTheScreen();
});

it('exposes the screen again after closing', async () => {
  await renderWithProviders(<Page isOpen />);
  await screen.findByText('Inside');

  screen.rerender(<Page isOpen={false} />);

  expect(screen.getByText('Behind')).toBeOnTheScreen();
});
