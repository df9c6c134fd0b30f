import { listTimelineRows } from '@/components/messages/Timeline/rows';
import { recordsReceived, recordsReducer } from '@/store/records';
import { selectReplyChannel } from '@/store/selectors/inbox';

const getInstant = (day, hour) => new Date(2027, 6, day, hour).toISOString();

/** A state whose conversation `stay` has `messages`, oldest first. */
function createState(messages) {
  const changes = {
    messages: messages.map((fields, index) => ({
      id: `a0${index}`,
      version: index + 1,
      conversationId: 'stay',
      postedAt: getInstant(14, index),
      ...fields,
    })),
  };
  const records = recordsReducer(undefined, recordsReceived({ changes }));
  return { records, outbox: { entries: [] }, uploads: { entries: [] }, account: {} };
}

test('a call is listed between the messages, and can start a day', () => {
  const rows = listTimelineRows(
    [
      { id: 'question', postedAt: getInstant(14, 18) },
      { id: 'answer', postedAt: getInstant(15, 10) },
    ],
    [{ id: 'call', startedAt: getInstant(15, 9) }],
  );
  expect(rows.map(({ id, startsDay }) => [id, startsDay])).toEqual([
    ['question', true],
    ['call', true],
    ['answer', false],
  ]);
});

test('an unsent message stays below one that arrived later', () => {
  const messages = [
    { id: 'received', postedAt: getInstant(14, 12) },
    { id: 'unsent', createdAt: getInstant(14, 11) },
  ];
  expect(listTimelineRows(messages, []).map(({ id }) => id)).toEqual(['received', 'unsent']);
});

test.each([
  ['an automatic', { automatic: true }],
  ['a failed', { status: 'failed' }],
])('%s message does not change the reply channel', (_, fields) => {
  const state = createState([{ channel: 'messenger' }, { channel: 'sms', ...fields }]);
  expect(selectReplyChannel(state, 'stay')).toBe('messenger');
});
