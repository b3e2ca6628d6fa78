import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { extractExpression } from '../../src/arithmetic';
import { answerCalendarQuestion } from '../../src/calendar';
import { deviceSkillsFeature } from '../../src/deviceSkills';
import { answerMessage } from '../../src/deviceSkills/answerMessage';
import { extractJournalNote, journalFeature } from '../../src/journal';
import { mergeMessages } from '../../src/records';
import { USER_QUERY_KEY, type Session } from '../../src/session';
import { buildMessage } from '../chat/messages';
import { buildUser, createTestServices } from '../support/services';
import { launchSession } from '../support/session';

const EVALUATION_DIRECTORY = path.join(__dirname, '../../../../evals/routing');

async function launchOffline() {
  const user = buildUser({ assistantKeys: ['money', 'info'] });
  const { services } = createTestServices(user);
  const { session } = await launchSession(services, [deviceSkillsFeature, journalFeature]);
  session.queryClient.setQueryData(USER_QUERY_KEY, user);
  return session;
}

function sendText(session: Session, text: string) {
  return answerMessage({ id: 'message-1', sentAt: '2027-01-28T02:41:00Z', text }, session);
}

function listPayloads(session: Session) {
  return session.outbox.getItems().map(item => item.payload);
}

test.each([
  ['info', 'info'],
  ['cards', 'money'],
] as const)('after a reply from %s, %s answers', async (lastSpeakerKey, assistantKey) => {
  const session = await launchOffline();
  await mergeMessages(session, { replies: [buildMessage({ assistantKey: lastSpeakerKey })] });

  await sendText(session, '12*35+7');

  expect(listPayloads(session)).toMatchObject([
    { text: '12*35+7', reply: { assistantKey, calculation: '12 * 35 + 7' } },
  ]);
});

test('a journal note queues its append and then its exchange', async () => {
  const session = await launchOffline();

  await sendText(session, 'nhật ký: hôm nay âm lịch ngày mấy');

  expect(listPayloads(session)).toMatchObject([
    { text: 'hôm nay âm lịch ngày mấy', mood: null },
    { reply: { skill: 'journal.append' } },
  ]);
});

test('a lunar date question is answered on the device', async () => {
  const session = await launchOffline();

  await sendText(session, 'hôm nay âm lịch ngày mấy');

  expect(listPayloads(session)).toMatchObject([{ reply: { skill: 'calendar.query' } }]);
});

test.each(['phở 45k', '15/7'])('%s is left to the server', async text => {
  const session = await launchOffline();

  expect(await sendText(session, text)).toBe(false);
  expect(listPayloads(session)).toEqual([]);
});

test('no development sentence of another skill is answered on the device', () => {
  const rows = readdirSync(EVALUATION_DIRECTORY)
    .filter(name => name.startsWith('development'))
    .flatMap(name => readFileSync(path.join(EVALUATION_DIRECTORY, name), 'utf8').trim().split('\n'))
    .map(line => JSON.parse(line) as { skill: string; text: string });

  const context = { anniversaries: [], today: '2027-01-28' };
  const misreadRows = rows.filter(
    ({ skill, text }) =>
      (skill !== 'arithmetic' && extractExpression(text) !== null) ||
      (skill !== 'calendar.query' && answerCalendarQuestion(text, context) !== null) ||
      (skill !== 'journal.append' && extractJournalNote(text) !== null)
  );

  expect(rows.length).toBeGreaterThan(100);
  expect(misreadRows).toEqual([]);
});
