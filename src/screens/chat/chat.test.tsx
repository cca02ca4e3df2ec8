import {act, fireEvent, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {
  buildMessage,
  buildProposal,
  SELLER_ORIGIN,
  THREAD,
  THREAD_KEY,
} from '../../../dev/testing/chatFixtures';
import {buildPage, NETWORK_FAILURE} from '../../../dev/testing/fakeApi';
import {BUYER, renderApp, STORE_ID} from '../../../dev/testing/renderApp';
import {advanceTime, MESSAGES_ROUTE, renderThread} from '../../../dev/testing/renderThread';

function getDisplayedTexts() {
  return screen.getAllByText(/^Text \d+$/).map(element => element.props.children);
}

async function reachListEnd(rowText) {
  fireEvent(await screen.findByText(rowText), 'endReached');
  await advanceTime();
}

describe('the thread list', () => {
  async function renderThreadList(nextCursor = null) {
    const thread = {...THREAD, unreadCount: 3, lastMessage: buildMessage(7)};
    const app = await renderApp({routes: {'GET /threads': buildPage([thread], nextCursor)}});
    await app.input.press(await screen.findByRole('tab', {name: 'Chats'}));
    return app;
  }

  test('shows the last message and the unread count', async () => {
    await renderThreadList();

    expect(await screen.findByText('Text 7')).toBeVisible();
    expect(screen.getByLabelText('3 unread')).toBeVisible();
  });

  test('does not request a failed next page again by itself', async () => {
    const {api} = await renderThreadList('cursor-2');
    await screen.findByText('Text 7');
    api.routes['GET /threads'] = jest.fn(() => NETWORK_FAILURE);

    await reachListEnd('Text 7');
    await reachListEnd('Text 7');

    expect(api.routes['GET /threads']).toHaveBeenCalledTimes(1);
  });

  test('shows a chat that was started offline', async () => {
    const {input, pressButton, sendText} = await renderThread([], {
      routes: {'POST /threads': NETWORK_FAILURE},
    });
    await sendText('Namaste');

    await pressButton('Back');
    await input.press(screen.getByRole('tab', {name: 'Chats'}));

    expect(await screen.findByText('Namaste')).toBeVisible();
  });

  test('opens a thread offline that was never loaded', async () => {
    const {device, input} = await renderThreadList();
    act(() => device.setOnline(false));

    await input.press(await screen.findByText('Test Kirana'));

    expect(await screen.findByRole('heading', {name: 'Test Kirana'})).toBeVisible();
    expect(screen.getByRole('button', {name: 'Text 7'})).toBeVisible();
  });
});

describe('reading', () => {
  test('separates days in Asia/Kolkata', async () => {
    await renderThread([
      buildMessage(2, {sentAt: '2027-03-09T18:35:00.000Z'}),
      buildMessage(1, {sentAt: '2027-03-09T18:25:00.000Z'}),
    ]);

    expect(screen.getByText('Today')).toBeVisible();
    expect(screen.getByText('Yesterday')).toBeVisible();
  });

  test('receiving one message renders one row', async () => {
    const bubbleModule = require('./components/MessageBubble');
    const {MessageBubble} = bubbleModule;
    const renderedIds = [];
    const spy = jest.spyOn(bubbleModule, 'MessageBubble').mockImplementation(props => (
      <Profiler id={props.message.id} onRender={id => renderedIds.push(id)}>
        <MessageBubble {...props} />
      </Profiler>
    ));
    const {emitEvent} = await renderThread([
      buildMessage(3),
      buildMessage(2, {senderId: BUYER.id}),
      buildProposal(),
    ]);
    renderedIds.length = 0;

    await emitEvent('message:new', buildMessage(4), SELLER_ORIGIN);
    spy.mockRestore();

    expect(renderedIds).toEqual(['message-4']);
  });

  test('fetches the missed messages after a gap in sequenceNumber', async () => {
    const {api, emitEvent} = await renderThread([buildMessage(1)]);
    api.routes[MESSAGES_ROUTE] = buildPage([3, 2, 1].map(number => buildMessage(number)));

    await emitEvent('message:new', buildMessage(3), SELLER_ORIGIN);

    expect(getDisplayedTexts()).toEqual(['Text 3', 'Text 2', 'Text 1']);
  });

  test('pages back at the top of the list', async () => {
    const getPage = ({params}) =>
      params.cursor ? buildPage([buildMessage(1)]) : buildPage([buildMessage(2)], 'cursor-2');
    await renderThread([], {routes: {[MESSAGES_ROUTE]: getPage}});

    await reachListEnd('Text 2');

    expect(getDisplayedTexts()).toEqual(['Text 2', 'Text 1']);
  });

  test('does not request a failed older page again by itself', async () => {
    const getPage = ({params}) =>
      params.cursor ? NETWORK_FAILURE : buildPage([buildMessage(2)], 'cursor-2');
    const {api} = await renderThread([], {routes: {[MESSAGES_ROUTE]: getPage}});

    await reachListEnd('Text 2');
    await reachListEnd('Text 2');

    expect(api.getRequests(MESSAGES_ROUTE).filter(({params}) => params.cursor)).toHaveLength(1);
  });

  test('marks a received message as read', async () => {
    const {api, emitEvent} = await renderThread();

    await emitEvent('message:new', buildMessage(1), SELLER_ORIGIN);

    expect(api.getRequests('POST /threads/thread-1/read')).toMatchObject([
      {body: {sequenceNumber: 1}},
    ]);
  });

  test("shows the peer's read mark", async () => {
    const {emitEvent} = await renderThread([buildMessage(1, {senderId: BUYER.id})]);

    await emitEvent('thread:read', {...THREAD_KEY, sequenceNumber: 1});

    expect(screen.getByLabelText('Read')).toBeVisible();
  });
});

test("reports the peer's message", async () => {
  const {api, input, pressButton} = await renderThread([buildMessage(1)]);

  await pressButton('Text 1');
  await pressButton('Report or block');
  await input.press(screen.getByRole('radio', {name: 'Spam'}));
  await pressButton('Send report');

  expect(api.getRequests('POST /reports')).toMatchObject([
    {body: {targetType: 'message', targetId: 'message-1'}},
  ]);
});

describe('sending', () => {
  async function sendRefusedText() {
    const app = await renderThread();
    const error = {code: 'USER_BLOCKED', message: "You can't contact this person."};
    app.socketServer.acknowledgeMessage.mockReturnValueOnce({error});
    await app.sendText('Namaste');
    return app;
  }

  test('marks an acknowledged message as sent', async () => {
    const {sendText} = await renderThread();

    await sendText('Namaste');

    expect(screen.getByLabelText('Sent')).toBeVisible();
  });

  test('a double tap sends one message', async () => {
    const {input, socketServer} = await renderThread();
    await input.paste(screen.getByLabelText('Message'), 'Namaste');
    const sendButton = screen.getByRole('button', {name: 'Send'});

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
    await advanceTime();

    expect(socketServer.sentMessages).toHaveLength(1);
  });

  test('keeps a queued message across a restart', async () => {
    const {device, restartApp, sendText} = await renderThread();
    act(() => device.setOnline(false));
    await sendText('Namaste');

    await restartApp();

    expect(await screen.findByLabelText('Waiting to send')).toBeVisible();
  });

  test('keeps text over the limit in the box and names the limit', async () => {
    const {sendText} = await renderThread();

    await sendText('a'.repeat(2001));

    expect(screen.getByText('Use at most 2,000 characters.')).toBeVisible();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(2001));
  });

  test('shows why a message was refused', async () => {
    await sendRefusedText();

    expect(screen.getByText("Not sent. You can't contact this person.")).toBeVisible();
  });

  test('retries a failed message', async () => {
    const {pressButton} = await sendRefusedText();

    await pressButton('Send again');

    expect(screen.getByLabelText('Sent')).toBeVisible();
  });

  test('deletes a failed message', async () => {
    const {pressButton} = await sendRefusedText();

    await pressButton('Delete');
    await pressButton('Delete message');

    expect(screen.queryByText('Namaste')).toBeNull();
  });

  test('offers no message box for a blocked peer', async () => {
    await renderThread([], {routes: {'POST /threads': {...THREAD, hasBlockedPeer: true}}});

    expect(screen.getByText('You blocked Test Kirana.')).toBeVisible();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('proposals', () => {
  test('an accepted proposal shows when its price expires', async () => {
    const accepted = buildProposal({proposalState: 'accepted'});
    const routes = {'POST /proposals/message-1': accepted};
    const {api, pressButton} = await renderThread([buildProposal()], {routes});
    api.routes[MESSAGES_ROUTE] = NETWORK_FAILURE;

    await pressButton('Accept');

    expect(screen.getByText(/^Price valid until 11 Mar, 12:00\spm$/)).toBeVisible();
  });

  test.each([
    ['an expired proposal', {expiresAt: null}],
    ["the user's own proposal", {senderId: BUYER.id}],
  ])('%s cannot be accepted', async (_title, fields) => {
    await renderThread([buildProposal(fields)]);

    expect(screen.getByText('₹85 / kg')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Accept'})).toBeNull();
  });

  test('a counter-offer sends the typed price in paise', async () => {
    const {input, pressButton, socketServer} = await renderThread([buildProposal()]);

    await pressButton('Counter-offer');
    await input.paste(screen.getByLabelText('Your price per kg'), '८०.५०');
    await pressButton('Send price offer');

    expect(socketServer.sentMessages).toMatchObject([
      {type: 'proposal', storeItemId: 'item-1', proposedPriceMinor: 8050, unit: 'kg'},
    ]);
  });

  test('a thread opened from an item sends the question with its card', async () => {
    const item = {...buildProposal().item, id: 'item-1', name: 'Toor dal'};
    const {sendText, socketServer} = await renderThread([], {
      params: {storeItemId: item.id},
      routes: {[`GET /stores/${STORE_ID}/items/item-1`]: item},
    });

    await sendText('Is it fresh?');

    expect(socketServer.sentMessages).toMatchObject([
      {type: 'product', storeItemId: 'item-1', body: 'Is it fresh?'},
    ]);
  });
});
