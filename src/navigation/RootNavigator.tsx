import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AddItemScreen } from '../screens/count/AddItemScreen';
import { EditItemScreen } from '../screens/count/EditItemScreen';
import { ItemDetailScreen } from '../screens/count/ItemDetailScreen';
import { ErpConnectionScreen } from '../screens/erp/ErpConnectionScreen';
import { ErpImportScreen } from '../screens/erp/ErpImportScreen';
import { ErpSyncScreen } from '../screens/erp/ErpSyncScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ReportPreviewScreen } from '../screens/reports/ReportPreviewScreen';
import { VarianceScreen } from '../screens/reports/VarianceScreen';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { HistoryScreen } from '../screens/sessions/HistoryScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen is presented as a native modal, because a native modal would cover sheets, dialogs and the snackbar. */
export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="AddItem" component={AddItemScreen} />
      <Stack.Screen name="EditItem" component={EditItemScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="ErpImport" component={ErpImportScreen} />
      <Stack.Screen name="ErpConnection" component={ErpConnectionScreen} />
      <Stack.Screen name="ErpSync" component={ErpSyncScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="Variance" component={VarianceScreen} />
      <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
    </Stack.Navigator>
  );
}
