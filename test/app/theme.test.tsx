import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/renderApp';

test('the dark theme chosen in Settings applies after a restart', async () => {
  const services = await renderApp();
  await pressControl(/Settings/, /button|tab/);
  await pressControl('Dark', 'radio');

  screen.unmount();
  await renderApp(services);

  expect(screen.getByRole('heading', { name: 'Library' })).toHaveStyle({ color: '#F3F4F6' });
});
