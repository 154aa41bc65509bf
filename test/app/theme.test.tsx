import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/renderApp';

async function selectDarkTheme() {
  const services = await renderApp();
  await pressControl(/Settings/, /button|tab/);
  await pressControl('Dark', 'radio');
  return services;
}

test('the dark theme chosen in Settings applies after a restart', async () => {
  const services = await selectDarkTheme();

  screen.unmount();
  await renderApp(services);

  expect(screen.getByRole('heading', { name: 'Library' })).toHaveStyle({ color: '#F3F4F6' });
});

test('the dark theme chosen in Settings applies to system views', async () => {
  const { setNativeColorScheme } = await selectDarkTheme();

  expect(setNativeColorScheme).toHaveBeenLastCalledWith('dark');
});
