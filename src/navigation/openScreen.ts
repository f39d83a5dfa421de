import { CommonActions, StackActions } from '@react-navigation/native';

import { navigationRef, type StackParamList } from './routes';

const ACTION_CREATORS = { push: StackActions.push, navigate: CommonActions.navigate };

/** For a notification tap or a link. `navigate` reuses the current screen if it has `routeName`. */
export function openScreen<RouteName extends keyof StackParamList>(
  routeName: RouteName,
  params: StackParamList[RouteName],
  actionName: keyof typeof ACTION_CREATORS = 'push',
): void {
  // On iOS, a screen that is pushed over the Log Night modal would itself become a modal.
  const isModalOpen = navigationRef.getCurrentRoute()?.name === 'LogNight';
  const createAction = isModalOpen ? StackActions.replace : ACTION_CREATORS[actionName];
  navigationRef.dispatch(createAction(routeName, params));
}
