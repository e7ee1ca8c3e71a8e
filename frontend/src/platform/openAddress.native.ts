export { openURL as openAddress } from "expo-linking";
