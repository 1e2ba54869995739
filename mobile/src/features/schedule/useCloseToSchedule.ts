import type { LocalDate } from '@dutymark/domain';
import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackParams } from '../../routes';

/** Returns a function that closes the screen and, if the Shifts tab opened it, selects `date`. */
export function useCloseToSchedule(): (date: LocalDate) => void {
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  return (date) => {
    // The user can close the screen while its request is in flight.
    if (!navigation.isFocused()) {
      return;
    }
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute && getFocusedRouteNameFromRoute(previousRoute) === 'ShiftsTab') {
      navigation.popTo('AdminTabs', { screen: 'ShiftsTab', params: { date } });
    } else {
      navigation.goBack();
    }
  };
}
