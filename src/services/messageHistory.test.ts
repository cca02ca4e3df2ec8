import {createHistory, hasSequenceGap, insertMessage, mergeHistories} from './messageHistory';

function buildMessage(sequenceNumber, expiresAt = null) {
  return {sequenceNumber, expiresAt};
}

function buildHistory(sequenceNumbers) {
  const oldestNumber = sequenceNumbers.at(-1);
  return createHistory({
    items: sequenceNumbers.map(sequenceNumber => buildMessage(sequenceNumber)),
    nextCursor: oldestNumber > 1 ? `before-${oldestNumber}` : null,
  });
}

function insertMessages(history, sequenceNumbers) {
  return sequenceNumbers.map(number => buildMessage(number)).reduce(insertMessage, history);
}

function getSequenceNumbers(history) {
  return history.items.map(message => message.sequenceNumber);
}

describe('insertMessage', () => {
  test('orders messages that arrive out of order or twice', () => {
    const history = insertMessages(buildHistory([1]), [4, 2, 4, 3, 1]);

    expect(getSequenceNumbers(history)).toEqual([4, 3, 2, 1]);
  });

  test.each([
    [[2], false],
    [[3], true],
    [[3, 2], false],
  ])('after 1 and %j, hasSequenceGap is %s', (sequenceNumbers, expected) => {
    expect(hasSequenceGap(insertMessages(buildHistory([1]), sequenceNumbers))).toBe(expected);
  });
});

describe('mergeHistories', () => {
  test('keeps a message that arrived during the request', () => {
    const history = mergeHistories(insertMessages(buildHistory([2, 1]), [3]), buildHistory([2, 1]));

    expect(getSequenceNumbers(history)).toEqual([3, 2, 1]);
  });

  test('drops a removed message that was the newest', () => {
    const history = mergeHistories(buildHistory([3, 2, 1]), buildHistory([2, 1]));

    expect(getSequenceNumbers(history)).toEqual([2, 1]);
  });

  test('keeps older messages that adjoin the page', () => {
    const history = mergeHistories(buildHistory([4, 3]), buildHistory([6, 5]));

    expect(history).toEqual(buildHistory([6, 5, 4, 3]));
  });

  test('drops older messages when some between are missing', () => {
    const history = mergeHistories(buildHistory([3, 2]), buildHistory([6, 5]));

    expect(history).toEqual(buildHistory([6, 5]));
  });

  test('drops older messages that include a proposal which can still change', () => {
    const cached = insertMessage(buildHistory([3]), buildMessage(4, '2027-03-11T06:30:00.000Z'));

    expect(mergeHistories(cached, buildHistory([6, 5]))).toEqual(buildHistory([6, 5]));
  });

  test('does not treat a removed message as a gap', () => {
    const cached = insertMessages(buildHistory([1]), [3]);

    expect(hasSequenceGap(mergeHistories(cached, buildHistory([3, 1])))).toBe(false);
  });
});
