import type {Thread} from '@gallihaat/models/chat';
import {useIsFocused} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useAppDispatch} from '../../hooks/reduxHooks';
import {chatApi, useGetMessageHistoryQuery} from '../../services/chatApi';
import type {MessageHistory} from '../../services/messageHistory';
import type {QueryResult} from '../../services/queryResult';

/** Loads the thread's messages, and marks them as read while they are on screen. */
export function useMessageHistory(thread: Thread | undefined): QueryResult<MessageHistory> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const threadId = thread?.id;
  const query = useGetMessageHistoryQuery(threadId ?? skipToken);
  const {currentData: history, fulfilledTimeStamp} = query;

  const sequenceNumber = history?.items.find(
    message =>
      message.senderId === thread?.peerId &&
      message.sequenceNumber > thread.readSequenceNumber &&
      message.sequenceNumber <= history.syncedSequenceNumber,
  )?.sequenceNumber;

  // Foregrounding and reconnecting refetch the history, so fulfilledTimeStamp retries the mark.
  useEffect(() => {
    if (threadId && sequenceNumber && isFocused && AppState.currentState !== 'background') {
      dispatch(
        chatApi.endpoints.markThreadRead.initiate({threadId, sequenceNumber}, {track: false}),
      );
    }
  }, [dispatch, fulfilledTimeStamp, isFocused, sequenceNumber, threadId]);

  return query;
}
