import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  typesetResponseSchema,
  type TypesetRequest,
  type TypesetResponse,
} from '../../webview/formula/messages';
import formulaPage from '../../webview/generated/formula.json';
import { useServices } from '../services/appServices';
import { useStorage } from '../storage/StorageProvider';
import { createRequiredContext } from '../ui/createRequiredContext';
import { usePageConnection } from '../webview/usePageConnection';
import { createFormulaLayoutRepository } from './formulaLayoutRepository';
import { createFormulaTypesetter, type FormulaTypesetter } from './formulaTypesetter';
import { createTypesetQueue } from './typesetQueue';

const [FormulaTypesetterContext, useFormulaTypesetter] = createRequiredContext<FormulaTypesetter>(
  'FormulaTypesetterContext',
);

export { useFormulaTypesetter };

/** Hosts the one hidden WebView that typesets every formula in the app. */
export function FormulaTypesetterProvider({
  children,
}: {
  readonly children: ReactNode;
}): ReactElement {
  const { clock } = useServices();
  const { cache } = useStorage();
  const [queue] = useState(() => createTypesetQueue(clock));
  const [typesetter] = useState(() =>
    createFormulaTypesetter(queue, createFormulaLayoutRepository(cache, formulaPage.contentHash)),
  );
  const { webView, connection, restartPage } = usePageConnection<TypesetRequest, TypesetResponse>({
    page: formulaPage,
    messageSchema: typesetResponseSchema,
    onMessage: queue.handleResponse,
  });

  useEffect(() => queue.setPage({ connection, restartPage }), [queue, connection, restartPage]);

  return (
    <FormulaTypesetterContext value={typesetter}>
      <View aria-hidden style={styles.hiddenWebView}>
        {webView}
      </View>
      {children}
    </FormulaTypesetterContext>
  );
}

const styles = StyleSheet.create({
  // Not `display: 'none'`: on iOS, react-native-webview loads its page only once it is in a window.
  hiddenWebView: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
