import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CalendarSettingsCard } from './CalendarSettingsCard';
import { renderWithProviders } from '../../../dev/testing/render';
import { createScheduleEnvironment } from '../../../dev/testing/schedule';
import { buildEvent } from '../../../dev/testing/scheduleBuilders';
import { useScheduleSync } from '../../hooks/useScheduleSync';

function CardWithSync() {
  useScheduleSync();
  return <CalendarSettingsCard />;
}

async function renderAndTurnOn(environment) {
  await renderWithProviders(<CardWithSync />, environment);
  fireEvent(await screen.findByRole('switch'), 'valueChange', true);
}

it('copies existing events when it is turned on', async () => {
  const environment = createScheduleEnvironment(buildEvent());

  await renderAndTurnOn(environment);

  await waitFor(() => expect(environment.adapters.deviceCalendar.getEvents()).toHaveLength(1));
});

it('names the calendar that receives the events', async () => {
  await renderAndTurnOn(createScheduleEnvironment());

  expect(await screen.findByText(/Copying to “Personal”/)).toBeOnTheScreen();
});

it('stays off and shows the permission card when access is denied', async () => {
  const environment = createScheduleEnvironment();
  environment.adapters.deviceCalendar.setPermission('denied');

  await renderAndTurnOn(environment);

  expect(await screen.findByText('Calendar access is off')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

it('explains that the phone has no writable calendar', async () => {
  const environment = createScheduleEnvironment();
  environment.adapters.deviceCalendar.setWritableCalendar(null);

  await renderAndTurnOn(environment);

  expect(await screen.findByText(/no calendar that Sayso can add to/)).toBeOnTheScreen();
});
