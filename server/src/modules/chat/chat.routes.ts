import {
  messageSchema,
  openThreadSchema,
  proposalActionSchema,
  proposalParamsSchema,
  readMarkSchema,
  sendMessageSchema,
  sendReminderSchema,
  threadParamsSchema,
  threadQuerySchema,
  threadSchema,
} from '@gallihaat/models/chat';
import {buildPageSchema, pageQuerySchema} from '@gallihaat/models/pagination';
import {emptyResponseSchema} from '@gallihaat/models/primitives';
import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import {createEventListener} from '../../realtime/eventListener';
import type {SocketServer} from '../../realtime/socketServer';
import {listMessages} from './messages.service';
import {sendMessage} from './messageSending.service';
import {answerProposal} from './proposals.service';
import {markThreadRead} from './readMarks.service';
import {sendReminder} from './reminders.service';
import {getThread, listThreads, openThread} from './threads.service';

export function registerChatRoutes(
  app: HttpApp,
  socketServer: SocketServer,
  context: ServiceContext,
): void {
  app.get(
    '/threads',
    {schema: {querystring: threadQuerySchema, response: {200: buildPageSchema(threadSchema)}}},
    ({userId, query}) => listThreads(context, userId, query),
  );

  app.post(
    '/threads',
    {schema: {body: openThreadSchema, response: {200: threadSchema}}},
    ({userId, body}) => openThread(context, userId, body),
  );

  app.get(
    '/threads/:threadId',
    {schema: {params: threadParamsSchema, response: {200: threadSchema}}},
    ({userId, params}) => getThread(context, userId, params.threadId),
  );

  app.get(
    '/threads/:threadId/messages',
    {
      schema: {
        params: threadParamsSchema,
        querystring: pageQuerySchema,
        response: {200: buildPageSchema(messageSchema)},
      },
    },
    ({userId, params, query}) => listMessages(context, userId, params.threadId, query),
  );

  app.post(
    '/threads/:threadId/read',
    {
      schema: {
        params: threadParamsSchema,
        body: readMarkSchema,
        response: {204: emptyResponseSchema},
      },
    },
    async ({userId, params, body}, reply) => {
      await markThreadRead(context, userId, params.threadId, body.sequenceNumber);
      return reply.code(204).send();
    },
  );

  app.post(
    '/proposals/:messageId',
    {
      schema: {
        params: proposalParamsSchema,
        body: proposalActionSchema,
        response: {200: messageSchema},
      },
    },
    ({userId, params, body}) => answerProposal(context, userId, params.messageId, body.action),
  );

  app.post(
    '/reminders',
    {schema: {body: sendReminderSchema, response: {200: threadSchema}}},
    ({userId, body}) => sendReminder(context, userId, body),
  );

  socketServer.on('connection', socket => {
    socket.on(
      'message:send',
      createEventListener(context, socket.data, sendMessageSchema, async input => ({
        message: await sendMessage(context, socket.data.userId, input),
      })),
    );
  });
}
