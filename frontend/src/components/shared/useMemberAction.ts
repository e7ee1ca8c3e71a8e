import { useNavigation } from "@react-navigation/native";
import { useUserId } from "../../data/session/session";

/** Wraps what only a member can do: a guest gets sign-in, and then comes back to this screen. */
export function useMemberAction(): (action: () => void) => void {
  const navigation = useNavigation();
  const userId = useUserId();
  return (action) => (userId ? action() : navigation.navigate("SignIn"));
}
