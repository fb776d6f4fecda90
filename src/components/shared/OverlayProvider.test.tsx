import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderHookWithProviders } from '../../../dev/testing/render';
import { useOverlays } from '../../contexts/OverlayContext';

jest.useFakeTimers();

const CONFIRMATION = { title: 'Delete it?', message: 'This is final.', confirmLabel: 'Delete' };
const NAME_REQUEST = { title: 'Rename', label: 'Name', initialValue: 'Old', maxLength: 40 };

let overlays;

beforeEach(async () => {
  overlays = (await renderHookWithProviders(useOverlays)).result.current;
});

function openOverlay(method, request) {
  let result;
  act(() => {
    result = overlays[method](request);
  });
  return result;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('requestConfirmation', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves %s with %s', async (label, expected) => {
    const result = openOverlay('requestConfirmation', CONFIRMATION);

    pressButton(label);

    expect(await result).toBe(expected);
  });

  it('cancels a request that another replaces', async () => {
    const firstResult = openOverlay('requestConfirmation', CONFIRMATION);

    openOverlay('requestConfirmation', CONFIRMATION);

    expect(await firstResult).toBe(false);
  });
});

describe('requestName', () => {
  it('resolves with the trimmed name', async () => {
    const result = openOverlay('requestName', NAME_REQUEST);

    fireEvent.changeText(screen.getByLabelText('Name'), '  New ');
    pressButton('Save');

    expect(await result).toBe('New');
  });

  it('refuses a blank name', () => {
    openOverlay('requestName', NAME_REQUEST);

    fireEvent.changeText(screen.getByLabelText('Name'), '  ');
    pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Type a name first.');
  });
});

describe('showOptionMenu', () => {
  function openMenu(onSelect = jest.fn()) {
    openOverlay('showOptionMenu', {
      title: 'Budget',
      options: [{ label: 'Rename', icon: 'edit-2', onSelect }],
    });
  }

  it('runs the selected option and closes', () => {
    const onSelect = jest.fn();
    openMenu(onSelect);

    fireEvent.press(screen.getByRole('menuitem', { name: 'Rename' }));

    expect(onSelect).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('menuitem')).not.toBeOnTheScreen();
  });

  it('closes on a press of the backdrop', () => {
    openMenu();

    pressButton('Dismiss');

    expect(screen.queryByRole('menuitem')).not.toBeOnTheScreen();
  });

  it("closes on Android's back button", () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    openMenu();
    const [, handleBack] = addListener.mock.lastCall;
    platform.restore();

    act(() => void handleBack());

    expect(screen.queryByRole('menuitem')).not.toBeOnTheScreen();
  });
});

describe('showToast', () => {
  it('runs its action and closes', () => {
    const onPress = jest.fn();
    openOverlay('showToast', { message: 'Deleted', action: { label: 'Undo', onPress } });

    pressButton('Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deleted')).not.toBeOnTheScreen();
  });
});
