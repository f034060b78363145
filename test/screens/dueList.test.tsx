import { screen } from '@testing-library/react-native';
import { buildCraft } from '../builders';
import { pressControls, renderApp } from '../renderApp';
import { listRows } from '../testServices';
import { buildInspectedCraft } from './inspectionSteps';

it('opens the form with the kind of the row', async () => {
  await renderApp(buildInspectedCraft('2027-03-01'));

  await pressControls('Inspections due', 'LB1 · Launch');

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName('Launch');
});

it('switches a schedule on for all craft, each with the default of its type', async () => {
  const services = await renderApp({
    craft: [buildCraft({ name: 'FRC 1', type: 'FRC' }), buildCraft()],
  });

  await pressControls('Inspections due', 'Schedules', 'Launch');

  await screen.findByText('Tracked on 2 of 2 craft');
  expect(await listRows(services, 'inspectionSchedules')).toMatchObject([
    { intervalMonths: 1 },
    { intervalMonths: 3 },
  ]);
});
