import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

interface MountedRoute {
  route: { name: string };
  navigation: NavigationProp<ParamListBase>;
}

/** The props that the navigators pass to their mounted screens. */
function listMountedRoutes(): MountedRoute[] {
  return screen.root
    .findAll(({ props }) => Boolean(props.route && props.navigation))
    .map(({ props }) => ({ route: props.route, navigation: props.navigation }));
}

/** The focused route of each navigator, such as Tabs and Feed. */
export function listFocusedRouteNames(): string[] {
  return listMountedRoutes()
    .filter(({ navigation }) => navigation.isFocused())
    .map(({ route }) => route.name);
}

/** Every route that the mounted navigators declare. */
export function listDeclaredRouteNames(): string[] {
  const routeNames = listMountedRoutes().flatMap(
    ({ navigation }) => navigation.getState().routeNames,
  );
  return [...new Set(routeNames)];
}
