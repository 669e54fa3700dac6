import { button, expect, noteText, startNote, test } from './support/app';
import { readClipboard } from './support/browserState';
import { expectAccessible } from './support/expectAccessible';
import {
  expectGauge,
  expectSelected,
  field,
  radio,
  setPreset,
} from './support/targets';

const SENTENCE = '끝까지 해냈습니다.';
const SHORT = SENTENCE.repeat(12);
const WITHIN = `  ${SENTENCE.repeat(30)}\n\n${SENTENCE.repeat(30)} `;
const OVER = `${SENTENCE.repeat(50)}감사합니다`;
const APPLICATION = [
  '하늘전자 자기소개서',
  '# 지원 동기 (500자 이상 1000자 이내)',
  SHORT,
  '# 성장 과정 (1,000자 이내)',
  WITHIN,
  '# 입사 후 포부 [최대 450자, 공백 제외]',
  OVER,
  '',
].join('\n\n');

async function openQuestions(page) {
  await button(page, 'More').click();
  await button(page, /^Questions/).click();
}

test.beforeEach(({ page }) => page.goto('/'));

test('a 자기소개서 has one answer short, one within and one over, each copied exactly', async ({
  page,
}) => {
  await startNote(page, APPLICATION);
  await expectGauge(page, 'section', '455 / 450', '+5 over', 'over');
  await page.getByTestId('section-bar').click();

  const answers = [
    [SHORT, '120 / 500–1,000', '380 to go', 'short'],
    [WITHIN, '603 / 1,000', '397 left', 'within'],
    [OVER, '455 / 450', '+5 over', 'over'],
  ];
  for (const [index, [text, ...gauge]] of answers.entries()) {
    const card = page.getByTestId('answer').nth(index);
    await expectGauge(card, 'answer', ...gauge);
    await button(card, /^Copy/).click();
    await expect.poll(() => readClipboard(page)).toBe(text);
  }
  await expect(page.getByTestId('answers-total')).toHaveText(
    '1,228 characters',
  );

  await button(page, '+5 over').click();
  await expectSelected(page, '감사합니다');

  await page.getByTestId('section-bar').click();
  await button(page, 'Go to 지원 동기').click();
  await expectSelected(page, '');
  await page.keyboard.insertText('또');
  await expectGauge(page, 'section', '121 / 500–1,000', '379 to go', 'short');
});

test("the answers follow a job site's rule, and its target is their total", async ({
  page,
}) => {
  await startNote(page, APPLICATION);
  await setPreset(page, 'Korean job sites');
  await expectGauge(page, 'target', '1,230 / 2,450', '1,220 left', 'within');
  await page.getByTestId('section-bar').click();
  await expect(page.getByTestId('answer-count').nth(1)).toHaveText(
    '605 / 1,000',
  );
});

test('"Add question" writes the heading, and typing goes on below it', async ({
  page,
}) => {
  await startNote(page, 'Applications');
  await openQuestions(page);
  await expect(page.getByText('A limit for each answer')).toBeVisible();
  await button(page, 'Add question').click();
  await field(page, 'Question').fill('Essay');
  await radio(page, 'Between').click();
  await field(page, 'Minimum').fill('250');
  await button(page, 'Add').click();
  await expect(page.getByRole('alert')).toContainText('Enter a whole number');
  await field(page, 'Maximum').fill('650');
  await radio(page, 'Words').click();
  await button(page, 'Add').click();

  await expectSelected(page, '');
  await page.keyboard.insertText('I once');
  await expect(noteText(page)).toHaveValue(
    'Applications\n\n# Essay (250-650 words)\nI once',
  );
  await expectGauge(page, 'section', '2 / 250–650', '248 to go', 'short');
});

test('UCAS adds its three questions, and counts only the answers', async ({
  page,
}) => {
  await startNote(page, 'Statement');
  await setPreset(page, 'UCAS statement');
  await expectGauge(page, 'target', '0 / 4,000', '4,000 left', 'within');
  await page.getByTestId('section-bar').click();
  await expect(page.getByTestId('answer-count')).toHaveText(
    Array(3).fill('0 / 350+'),
  );
  await button(page, 'Go to Question 1').click();
  await expectSelected(page, '');
  await page.keyboard.insertText('a'.repeat(400));
  await expectGauge(page, 'section', '400 / 350+', 'Minimum reached', 'within');
  await expectGauge(page, 'target', '400 / 4,000', '3,600 left', 'within');
});

test('of 500 questions, only those near the screen are drawn', async ({
  page,
}) => {
  await startNote(page, '# Q (10 words)\none two\n'.repeat(500));
  await page.getByTestId('section-bar').click();
  await expect(page.getByTestId('answers-total')).toHaveText(
    '3,500 characters',
  );
  await expect(page.getByTestId('answer').first()).toBeVisible();
  expect(await page.getByTestId('answer').count()).toBeLessThan(50);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the question sheets are accessible in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await startNote(page, APPLICATION);
    await expectAccessible(page);
    await page.getByTestId('section-bar').click();
    await expectAccessible(page);
    await button(page, 'Add question').click();
    await expectAccessible(page);
  });
}
