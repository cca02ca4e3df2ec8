import type {SocketServer} from './socketServer';

export interface EventPublisher {
  /** Targets every connection of `userIds`, in every process. Emit only after commit. */
  selectUsers(userIds: [string, ...string[]]): Pick<ReturnType<SocketServer['to']>, 'emit'>;
  disconnectUser(userId: string): void;
  disconnectSession(sessionId: string): void;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function createEventPublisher(socketServer: SocketServer): EventPublisher {
  return {
    // userIds is a non-empty tuple because Socket.IO broadcasts to everyone when given no room.
    selectUsers: userIds => socketServer.to(userIds.map(getUserRoom)),
    disconnectUser: userId => socketServer.in(getUserRoom(userId)).disconnectSockets(true),
    disconnectSession: sessionId =>
      socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true),
  };
}
