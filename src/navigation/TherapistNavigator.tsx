import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { IdleSignOut } from '../components/account/IdleSignOut';
import { SourcesScreen } from '../screens/SourcesScreen';
import type { SignedInUser } from '../services/account/signedInUser';
import { uploadQueue } from '../services/uploads/uploadQueue';
import { lazyNamed } from './lazyNamed';
import { RoleNavigation, STACK_OPTIONS, suspendedScreen } from './RoleNavigation';
import { THERAPIST_PATHS, THERAPIST_TAB_PATHS, type TherapistRoutes } from './routes';

const SetBuilderScreen = lazyNamed(
  () => import('../screens/therapist/SetBuilderScreen'),
  'SetBuilderScreen',
);

const ItemEditorScreen = lazyNamed(
  () => import('../screens/therapist/ItemEditorScreen'),
  'ItemEditorScreen',
);
const RecordSetScreen = lazyNamed(
  () => import('../screens/therapist/RecordSetScreen'),
  'RecordSetScreen',
);

const Stack = createNativeStackNavigator<TherapistRoutes>();
const PATHS = { ...THERAPIST_PATHS, TherapistTabs: { screens: THERAPIST_TAB_PATHS } };

interface TherapistNavigatorProps {
  user: SignedInUser;
}

export function TherapistNavigator({ user }: TherapistNavigatorProps): ReactElement {
  // Files left from an earlier visit are sent without a screen asking for them.
  useEffect(() => {
    uploadQueue(user);
  }, [user]);
  return (
    <IdleSignOut user={user}>
      <RoleNavigation firstScreen="TherapistTabs" paths={PATHS}>
        <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={suspendedScreen}>
          <Stack.Screen name="Sources" component={SourcesScreen} />
          <Stack.Screen name="SetBuilder" component={SetBuilderScreen} />
          <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
          <Stack.Screen name="RecordSet" component={RecordSetScreen} />
        </Stack.Navigator>
      </RoleNavigation>
    </IdleSignOut>
  );
}
