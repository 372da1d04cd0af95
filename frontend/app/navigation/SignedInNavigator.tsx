import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CompareScreen } from '@/app/compare/CompareScreen';
import { CabinDetailsScreen } from '@/app/details/CabinDetailsScreen';
import { OwnSampleScreen } from '@/app/materials/OwnSampleScreen';
import { PrintFramingScreen } from '@/app/print/PrintFramingScreen';
import { CompanyDetailsScreen } from '@/app/profile/CompanyDetailsScreen';
import { QuoteRequestScreen } from '@/app/revisions/QuoteRequestScreen';
import { RevisionScreen } from '@/app/revisions/RevisionScreen';
import { CatalogOptionScreen } from '@/app/staff/CatalogOptionScreen';
import { DoorFinishScreen } from '@/app/staff/DoorFinishScreen';
import { NewTemplateScreen } from '@/app/staff/NewTemplateScreen';
import { JobDetailsScreen } from '@/app/summary/JobDetailsScreen';
import { SummaryScreen } from '@/app/summary/SummaryScreen';
import { NewTicketScreen } from '@/app/support/NewTicketScreen';
import { TicketScreen } from '@/app/support/TicketScreen';
import { VisualizerScreen } from '@/app/visualizer/VisualizerScreen';
import { WizardScreen } from '@/app/wizard/WizardScreen';

import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

// These screens use horizontal drags, which would compete with iOS's swipe-back gesture.
const CANVAS_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  gestureEnabled: false,
  animation: 'fade_from_bottom',
};

export function SignedInNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Summary" component={SummaryScreen} />
      <Stack.Screen name="CompanyDetails" component={CompanyDetailsScreen} />
      <Stack.Screen name="JobDetails" component={JobDetailsScreen} />
      <Stack.Screen name="Revision" component={RevisionScreen} />
      <Stack.Screen name="QuoteRequest" component={QuoteRequestScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="NewTicket" component={NewTicketScreen} />
      <Stack.Screen name="Ticket" component={TicketScreen} />
      <Stack.Group screenOptions={CANVAS_SCREEN_OPTIONS}>
        <Stack.Screen name="Wizard" component={WizardScreen} />
        <Stack.Screen name="CabinDetails" component={CabinDetailsScreen} />
        <Stack.Screen name="Visualizer" component={VisualizerScreen} />
        <Stack.Screen name="PrintFraming" component={PrintFramingScreen} />
        <Stack.Screen name="OwnSample" component={OwnSampleScreen} />
        <Stack.Screen name="CatalogOption" component={CatalogOptionScreen} />
        <Stack.Screen name="DoorFinish" component={DoorFinishScreen} />
        <Stack.Screen name="NewTemplate" component={NewTemplateScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
