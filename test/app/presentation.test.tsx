import { EMPTY_BODIES } from '@app/core/document/documentBody';
import { screen } from '@testing-library/react-native';
import { openDocument, pressControl } from '../support/renderApp';

async function startPresenting(type) {
  const services = await openDocument(EMPTY_BODIES[type]);
  await pressControl('Document menu');
  await pressControl('Present', 'menuitem');
  return services;
}

test.each(['graph', 'geometry', '3d', 'whiteboard'])(
  'presenting a %s document hides the header',
  async (type) => {
    await startPresenting(type);

    expect(screen.queryByRole('button', { name: 'Document menu' })).toBeNull();
  },
);

test('presenting acquires the wake lock', async () => {
  const { acquireWakeLock } = await startPresenting('graph');

  expect(acquireWakeLock).toHaveBeenCalledTimes(1);
});

test('stopping releases the wake lock', async () => {
  const { acquireWakeLock } = await startPresenting('graph');

  await pressControl('Stop presenting');

  expect(acquireWakeLock.mock.results[0].value).toHaveBeenCalledTimes(1);
});
