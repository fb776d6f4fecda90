import { fireEvent, render, screen } from '@testing-library/react-native';

import { Slider } from './Slider';

function renderSlider() {
  const onSlidingComplete = jest.fn();
  render(
    <Slider
      label="Brightness"
      value={50}
      valueText="50%"
      minimumValue={0}
      maximumValue={100}
      step={10}
      onSlidingComplete={onSlidingComplete}
    />,
  );
  return { slider: screen.getByLabelText('Brightness'), onSlidingComplete };
}

it('commits a drag only when it ends', () => {
  const { slider, onSlidingComplete } = renderSlider();

  fireEvent(slider, 'slidingStart', 50);
  fireEvent(slider, 'valueChange', 60);
  fireEvent(slider, 'slidingComplete', 70);

  expect(onSlidingComplete.mock.calls).toEqual([[70]]);
});

it('commits a screen reader adjustment at once', () => {
  const { slider, onSlidingComplete } = renderSlider();

  fireEvent(slider, 'valueChange', 60);

  expect(onSlidingComplete.mock.calls).toEqual([[60]]);
});

it('ignores an event that repeats the current value', () => {
  const { slider, onSlidingComplete } = renderSlider();

  fireEvent(slider, 'valueChange', 50);

  expect(onSlidingComplete).not.toHaveBeenCalled();
});
