import { StackActions, useNavigation } from "@react-navigation/native";

/** Back, or home when a link opened the app on this screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.dispatch(StackActions.replace("Home"));
}
