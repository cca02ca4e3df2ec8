import {act, screen} from '@testing-library/react-native';
import {buildMessage, THREAD, THREAD_KEY} from './chatFixtures';
import {buildPage} from './fakeApi';
import {BUYER, renderApp} from './renderApp';

export const MESSAGES_ROUTE = 'GET /threads/thread-1/messages';

export function advanceTime() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

/** The buyer's thread, connected, with `messages` newest first. */
export async function renderThread(messages = [], {routes, params} = {}) {
  const app = await renderApp({
    screenName: 'Thread',
    params: {...THREAD_KEY, ...params},
    routes: {'POST /threads': THREAD, [MESSAGES_ROUTE]: buildPage(messages), ...routes},
  });
  const {input, socketServer} = app;
  socketServer.acknowledgeMessage = jest.fn(({id, body}) => ({
    message: buildMessage(messages.length + 1, {id, body, senderId: BUYER.id}),
  }));
  act(() => socketServer.acceptHandshake());
  await advanceTime();

  async function pressButton(name) {
    await app.pressButton(name);
    await advanceTime();
  }
  async function sendText(text) {
    await input.paste(screen.getByLabelText('Message'), text);
    await pressButton('Send');
  }
  async function emitEvent(...eventArguments) {
    act(() => socketServer.emitEvent(...eventArguments));
    await advanceTime();
  }
  return {...app, pressButton, sendText, emitEvent};
}
