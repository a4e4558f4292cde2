import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { VarianceOrder } from '../domain/comparison';
import type { PremiumFeature } from '../domain/entitlement';
import type { ErrorCode } from '../domain/errors';
import type { ItemListQuery } from '../domain/itemList';
import type { ReportSelection } from '../domain/report';

export type TabParamList = {
  Dashboard: undefined;
  Count: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  /** "Save and next" follows `listQuery`. Without it, saving returns to the previous screen. */
  ItemDetail: { itemId: string; listQuery?: ItemListQuery };

  /** Adds an item to the active session. The parameters prefill the form. */
  AddItem: { sku?: string; name?: string; barcode?: string; unit?: string; locationName?: string } | undefined;
  EditItem: { itemId: string };

  History: undefined;

  /** `combine` reads another phone's CSV into the active session. */
  Import: { intent: 'merge' | 'combine' } | undefined;

  Scanner: undefined;

  Variance: { order: VarianceOrder } | undefined;
  ReportPreview: ReportSelection;

  /** Shows the connection form if no connection is saved, then the location picker, and creates a session. */
  ErpImport: undefined;
  /** `errorCode` is the error that opened the screen. */
  ErpConnection: { errorCode: ErrorCode } | undefined;
  ErpSync: undefined;

  Paywall: { feature: PremiumFeature } | undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
