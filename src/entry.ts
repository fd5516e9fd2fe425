// A background launch loads no route file, so whatever defines a task is imported here.
import "@/platform/location/location";
import "@/store/online/background-sync";
import "expo-router/entry";
