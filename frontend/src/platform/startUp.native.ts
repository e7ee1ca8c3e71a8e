import "react-native-gesture-handler";
import { startCrashReports } from "./crashReports";

startCrashReports();
