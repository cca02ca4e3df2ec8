import NetInfo from '@react-native-community/netinfo';
import {createNetworkStatus} from './networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function collectStatuses(states) {
  const statuses = [];
  createNetworkStatus().subscribe(isOnline => statuses.push(isOnline));
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  states.forEach(state => emitState(state));
  return statuses;
}

test('reports each change once', () => {
  const states = [true, true, false, false, true].map(isConnected => ({isConnected}));

  expect(collectStatuses(states)).toEqual([true, false, true]);
});

test('treats an unknown connection as online', () => {
  expect(collectStatuses([{isConnected: null}])).toEqual([true]);
});

test('stays online when only the reachability probe fails', () => {
  expect(collectStatuses([{isConnected: true, isInternetReachable: false}])).toEqual([true]);
});
