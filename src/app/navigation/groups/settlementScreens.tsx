import {CashScreen} from '@/features/billing/cash/ui/CashScreen';
import {DriverCashScreen} from '@/features/billing/cash/ui/DriverCashScreen';
import {SettlementCollectionsScreen} from '@/features/billing/cash/ui/SettlementCollectionsScreen';
import {ChargeFormScreen} from '@/features/billing/charge-form/ui/ChargeFormScreen';
import {MyStatementsScreen} from '@/features/billing/my-statements/ui/MyStatementsScreen';
import {PartyTermsScreen} from '@/features/billing/party-terms/ui/PartyTermsScreen';
import {RateCopyScreen} from '@/features/billing/rate-copy/ui/RateCopyScreen';
import {RateFormScreen} from '@/features/billing/rate-form/ui/RateFormScreen';
import {PartyRatesScreen} from '@/features/billing/rates/ui/PartyRatesScreen';
import {RatesScreen} from '@/features/billing/rates/ui/RatesScreen';
import {SettlementDetailScreen} from '@/features/billing/settlement-detail/ui/SettlementDetailScreen';
import {SettlementStopsScreen} from '@/features/billing/settlement-stops/ui/SettlementStopsScreen';
import {SettlementsScreen} from '@/features/billing/settlements/ui/SettlementsScreen';
import {ShipmentQuoteScreen} from '@/features/billing/shipment-quote/ui/ShipmentQuoteScreen';
import {ReportShipmentsScreen} from '@/features/reports/performance/ui/ReportShipmentsScreen';
import {ReportsScreen} from '@/features/reports/performance/ui/ReportsScreen';
import {Stack, type ScreenGroup} from '../navigators';

export const settlementScreens: ScreenGroup = {
  menuItems: [
    {
      name: 'Cash',
      icon: 'wallet-outline',
      permission: 'readRoutes',
      Screen: CashScreen,
    },
    {
      name: 'Settlements',
      icon: 'cash-multiple',
      permission: 'editBilling',
      Screen: SettlementsScreen,
    },
    {
      name: 'Reports',
      icon: 'chart-bar',
      permission: 'readReports',
      Screen: ReportsScreen,
    },
    {
      name: 'MyStatements',
      icon: 'file-document-outline',
      permission: 'recordProof',
      Screen: MyStatementsScreen,
    },
  ],
  stackScreens: (
    <>
      <Stack.Screen name="Rates" component={RatesScreen} />
      <Stack.Screen name="PartyRates" component={PartyRatesScreen} />
      <Stack.Screen name="RateForm" component={RateFormScreen} />
      <Stack.Screen name="RateCopy" component={RateCopyScreen} />
      <Stack.Screen name="PartyTerms" component={PartyTermsScreen} />
      <Stack.Screen name="ShipmentQuote" component={ShipmentQuoteScreen} />
      <Stack.Screen name="ChargeForm" component={ChargeFormScreen} />
      <Stack.Screen
        name="SettlementDetail"
        component={SettlementDetailScreen}
      />
      <Stack.Screen name="SettlementStops" component={SettlementStopsScreen} />
      <Stack.Screen
        name="SettlementCollections"
        component={SettlementCollectionsScreen}
      />
      <Stack.Screen name="DriverCash" component={DriverCashScreen} />
      <Stack.Screen name="ReportShipments" component={ReportShipmentsScreen} />
    </>
  ),
};
