import {
  addNote,
  button,
  expect,
  longPress,
  noteText,
  pickSetting,
  test,
} from './support/app';
import { expectAccessible } from './support/expectAccessible';
import { putValue, STORAGE_DATABASE } from './support/indexedDb';
import {
  chooseAction,
  expectTitles,
  makeNote,
  openWithNotes,
  rowOf,
  rows,
  searchField,
} from './support/library';

const threeNotes = () => [
  makeNote('Launch post\nOur budget tracker is out today.', {
    folderId: 'Social',
    colorId: 'red',
    tagIds: ['draft'],
  }),
  makeNote('History essay\nThe printing press changed who could argue.', {
    folderId: 'School',
    colorId: 'red',
    target: { value: 10, unit: 'charsWithSpaces' },
  }),
  makeNote('지원 동기\nLG 자소서 초안', { folderId: 'Jobs', colorId: 'blue' }),
];

async function swipeLeft(page, row, distance) {
  const { x, y, height } = await row.boundingBox();
  await page.mouse.move(x + 280, y + height - 6);
  await page.mouse.down();
  await page.mouse.move(x + 280 - distance, y + height - 6, { steps: 6 });
  await page.mouse.up();
}

test('Acceptance check 7: Search filters', async ({ page, context }) => {
  await openWithNotes(page, [
    ...threeNotes(),
    makeNote('Trip\nA tight budget', { colorId: 'blue' }),
  ]);
  await expect(rows(page)).toHaveCount(4);
  await context.setOffline(true);

  await searchField(page).fill('budget');
  await expectTitles(page, ['Trip', 'Launch post']);
  await button(page, 'Sort and filter').click();
  await page.getByRole('checkbox', { name: 'Red' }).click();
  await button(page, 'Done').click();

  await expectTitles(page, ['Launch post']);
  const match = rows(page).getByTestId('search-match');
  await expect(match).toHaveText('budget');
  await expect(match).toHaveCSS('background-color', 'rgb(240, 219, 166)');

  await searchField(page).fill('budget press');
  await expect(page.getByText('No notes match')).toBeVisible();
  await button(page, 'Show all notes').click();
  await expect(rows(page)).toHaveCount(4);
  await expect(searchField(page)).toHaveValue('');
});

test('finds Korean at every step of composing it', async ({ page }) => {
  await openWithNotes(page, threeNotes());
  await searchField(page).click();
  const keyboard = await page.context().newCDPSession(page);
  for (const [text, marked] of [
    ['잣', '자소'],
    ['자소', '자소'],
    ['자솟', '자소서'],
    ['ㅈㅅㅅ', '자소서'],
  ]) {
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await expect(page.getByTestId('search-match')).toHaveText([marked]);
    await expect(searchField(page)).toHaveValue(text);
  }
});

test('starts empty, and lists a new note with its count in the default mode', async ({
  page,
}) => {
  await page.goto('/');
  await expect(
    page.getByText('No notes yet — tap + to start writing.'),
  ).toBeVisible();
  await addNote(page, '\nHello world');
  await expectTitles(page, ['Hello world']);
  await expect(page.getByTestId('note-count')).toHaveText('11');
  await pickSetting(page, 'Default count', 'No spaces');
  await expect(page.getByTestId('note-count')).toHaveText('10');
});

test('filters by folder, and puts a note started there into it', async ({
  page,
}) => {
  await openWithNotes(page, threeNotes());
  await page.getByRole('radio', { name: 'School' }).click();
  await searchField(page).fill('press');
  await expectTitles(page, ['History essay']);
  await addNote(page, 'Reading list');
  await expectTitles(page, ['Reading list', 'History essay']);
  await page.getByRole('radio', { name: 'No folder' }).click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
});

test('sorts, with pinned notes first, and remembers both', async ({ page }) => {
  await openWithNotes(page, threeNotes());
  await expectTitles(page, ['지원 동기', 'History essay', 'Launch post']);
  await button(page, 'Sort and filter').click();
  await page.getByRole('radio', { name: 'Title' }).click();
  await button(page, 'Done').click();
  await expectTitles(page, ['History essay', 'Launch post', '지원 동기']);
  await chooseAction(page, 'Launch post', 'Pin to top');
  await expectTitles(page, ['Launch post', 'History essay', '지원 동기']);
  await page.reload();
  await expectTitles(page, ['Launch post', 'History essay', '지원 동기']);
});

test('a long press offers statistics and duplicate, and does not open the note', async ({
  page,
}) => {
  await openWithNotes(page, threeNotes());
  await longPress(rowOf(page, 'Launch post'));
  await button(page, 'Statistics').click();
  await expect(page.getByTestId('statistics-words')).toHaveText('8');
  await button(page, 'Close').click();
  await expect(noteText(page)).toBeHidden();

  await chooseAction(page, 'Launch post', 'Duplicate');
  await expect(rowOf(page, 'Red · Social · #draft')).toHaveCount(2);
});

test('a swipe deletes, and Undo lasts five seconds', async ({ page }) => {
  await page.clock.install();
  await openWithNotes(page, threeNotes());
  await swipeLeft(page, rowOf(page, 'History essay'), 80);
  await swipeLeft(page, rowOf(page, 'Launch post'), 240);
  await expectTitles(page, ['지원 동기', 'History essay']);
  await button(page, 'Undo').click();
  await expectTitles(page, ['지원 동기', 'History essay', 'Launch post']);
  await expect(noteText(page)).toBeHidden();

  await button(page, 'Actions for Launch post').click();
  await button(page, 'Delete').hover();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Delete').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await page.clock.runFor(4900);
  await expect(button(page, 'Undo')).toBeVisible();
  await page.clock.runFor(200);
  await expect(button(page, 'Undo')).toBeHidden();
  await expectTitles(page, ['지원 동기', 'History essay']);
});

test('draws only what is in view of a long list, and keeps its place', async ({
  page,
}) => {
  await openWithNotes(
    page,
    Array.from({ length: 1000 }, (_, n) =>
      makeNote(`Day ${n}\nA line or two.`),
    ),
  );
  await searchField(page).fill('day');
  await expect(page.getByTestId('result-count')).toHaveText('1,000 notes');
  await page
    .getByTestId('note-list')
    .evaluate((list) => (list.scrollTop = 20_000));
  await expect(rowOf(page, 'Day 999')).toBeHidden();

  const title = await page.getByTestId('note-title').last().textContent();
  await rowOf(page, title).click();
  await expect(noteText(page)).toBeVisible();
  expect(await rows(page).count()).toBeLessThan(40);
  await button(page, 'Back').click();
  await expect(rowOf(page, title)).toBeInViewport();
  expect(await rows(page).count()).toBeLessThan(40);
});

test('says that a record is unreadable, and lists the others', async ({
  page,
}) => {
  await openWithNotes(page, threeNotes());
  await putValue(page, STORAGE_DATABASE, 'notes:notes:0:truncated', '{"ver');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText(
    '1 note could not be opened',
  );
  await expect(rows(page)).toHaveCount(3);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the list and its sheets are accessible in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openWithNotes(page, threeNotes());
    await searchField(page).fill('t');
    await expect(rows(page)).toHaveCount(2);
    await expectAccessible(page);
    await button(page, 'Sort and filter').click();
    await expectAccessible(page);
    await button(page, 'Done').click();
    await button(page, 'Actions for Launch post').click();
    await expectAccessible(page);
  });
}
