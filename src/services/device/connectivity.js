import NetInfo from '@react-native-community/netinfo';

export const connectivity = {
  watch(listener) {
    // By default the library also pings an outside address. Our own requests tell us as much.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
