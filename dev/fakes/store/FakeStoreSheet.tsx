import { Dialog } from '@app/mobile/src/ui/Dialog';
import { ListRow } from '@app/mobile/src/ui/ListRow';
import { TextField } from '@app/mobile/src/ui/TextField';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { OpenSheet, SheetStore } from './sheetController';

function SheetDialog({ sheet }: { readonly sheet: OpenSheet }): ReactElement {
  const [storeAccount, setStoreAccount] = useState(sheet.storeAccount);
  return (
    <Dialog title={sheet.title} onClose={() => sheet.closeSheet(sheet.storeAccount)}>
      <TextField
        label="Store account"
        hint="Use the same name on another device to restore this one’s purchases."
        value={storeAccount}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setStoreAccount}
      />
      <View>
        {sheet.options.map(({ label, description }) => (
          <ListRow
            key={label}
            label={label}
            description={description}
            onPress={() => sheet.closeSheet(storeAccount, label)}
          />
        ))}
      </View>
    </Dialog>
  );
}

/** Stands for the store's system sheets, so it is rendered beside the app, not inside it. */
export function FakeStoreSheet({ sheetStore }: { readonly sheetStore: SheetStore }): ReactNode {
  const sheet = useStore(sheetStore);
  return (
    sheet && (
      <SafeAreaProvider style={StyleSheet.absoluteFill}>
        <SheetDialog sheet={sheet} />
      </SafeAreaProvider>
    )
  );
}
