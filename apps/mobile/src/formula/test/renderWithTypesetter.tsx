import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createTestServices } from '../../../../../test/support/renderApp';
import { ServicesContext } from '../../services/appServices';
import { StorageProvider } from '../../storage/StorageProvider';
import { FormulaTypesetterProvider } from '../FormulaTypesetterProvider';

/** Lets the cache and the formula page answer every pending request. */
export async function flushTypesetting() {
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

/** Renders `element` with the real cache and converter. */
export async function renderWithTypesetter(element: ReactElement, services = createTestServices()) {
  function Providers({ children }: { readonly children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <StorageProvider>
          <FormulaTypesetterProvider>
            <View testID="content">{children}</View>
          </FormulaTypesetterProvider>
        </StorageProvider>
      </ServicesContext>
    );
  }

  render(element, { wrapper: Providers });
  await screen.findByTestId('content');
  await flushTypesetting();
  return services;
}
