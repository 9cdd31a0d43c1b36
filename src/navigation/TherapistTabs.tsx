import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Tappable } from '../components/common/Tappable';
import { OwnItemsScreen } from '../screens/therapist/OwnItemsScreen';
import { PatientsScreen } from '../screens/therapist/PatientsScreen';
import { TherapistAccountScreen } from '../screens/therapist/TherapistAccountScreen';
import { itemIndexQuery } from '../services/items';
import { corner, palette, space } from '../theme';
import type { TherapistTabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TherapistTabRoutes>();
const ICONS: Record<keyof TherapistTabRoutes, IconName> = {
  Patients: 'account-group',
  OwnItems: 'image-multiple',
  TherapistAccount: 'account-cog',
};

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom + space.xs }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TherapistTabRoutes;
          const selected = index === state.index;
          const ink = selected ? palette.brand : palette.mutedInk;
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon name={ICONS[name]} size={30} color={ink} />
              <AppText
                variant={selected ? 'bold' : 'body'}
                color={ink}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`therapist.tabs.${name}`)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export function TherapistTabs(): ReactElement {
  // The library is there by the time the first patient is being added.
  useQuery({ ...itemIndexQuery, notifyOnChangeProps: [] });
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
      detachInactiveScreens
    >
      <Tabs.Screen name="Patients" component={PatientsScreen} />
      <Tabs.Screen name="OwnItems" component={OwnItemsScreen} />
      <Tabs.Screen name="TherapistAccount" component={TherapistAccountScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    padding: space.xs,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: 720 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: corner.button },
  selected: { backgroundColor: palette.tint },
});
