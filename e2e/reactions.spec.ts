import { expect, share, test } from './support/fixtures.ts';
import { inspect } from './support/inspect.ts';
import { untilTrending } from './support/posts.ts';

test('acceptance 4: a poll appears in Network, takes one vote, and refuses a second', async ({
  phone,
  newPhone,
  friends: { ada, musa },
}) => {
  await phone.signIn(ada);
  await expect(phone.text('Your feed starts with your people')).toBeVisible();
  await phone.tab('Create').click();
  await phone.role('tab', 'Poll').click();
  await phone.field('Your question').fill('When should we revise MTH 201?');
  await phone.tap('Add an option');
  for (const [index, option] of ['Friday evening', 'Saturday morning', 'Sunday'].entries()) {
    await phone.field(`Option ${index + 1}`).fill(option);
  }
  await phone.role('radio', '1 day').click();
  await phone.tap('Post');
  await expect(phone.role('tab', 'Network')).toHaveAttribute('aria-selected', 'true');
  await expect(phone.item('When should we revise')).toContainText('0 votes · 1 day left');

  const [voter, hisLaptop] = [await newPhone(), await newPhone()];
  for (const device of [voter, hisLaptop]) {
    await device.signIn(musa);
    await expect(device.text('Vote to see the results')).toBeVisible();
  }
  await voter.page.context().setOffline(true);
  await expect(voter.text('You can vote once you are back online')).toBeVisible();
  await expect(voter.button('Sunday')).toBeDisabled();
  await voter.page.context().setOffline(false);
  await expect(voter.button('Sunday')).toBeEnabled();
  await inspect(voter.page, 'poll-open');
  await voter.tap('Saturday morning');
  const tallies = 'Friday evening0%Saturday morning100%Sunday0%1 vote';
  await expect(voter.item('When should we revise')).toContainText(tallies);
  await expect(voter.role('img', 'Your vote')).toBeVisible();
  await expect(voter.button(/^Sunday/)).toBeHidden();
  await inspect(voter.page, 'poll-voted');

  await hisLaptop.tap('Sunday');
  await expect(hisLaptop.text('You have already voted in this poll.')).toBeVisible();
  await expect(hisLaptop.item('When should we revise')).toContainText(tallies);
});

test('acceptance 5: one right answer of two scores 1/2, with explanations', async ({
  phone,
  newPhone,
  friends: { ada, musa },
}) => {
  const author = await newPhone();
  await author.signIn(musa, 'posts/new');
  await author.role('tab', 'Quiz').click();
  const questions = [
    ['Which structure is last in, first out?', 'A stack', 'A queue', 'Think of a pile of plates.'],
    ['How fast is binary search?', 'O(log n)', 'O(n)', 'Each step halves what is left.'],
  ] as const;
  for (const [index, [prompt, right, wrong, explanation]] of questions.entries()) {
    if (index > 0) await author.tap('Add a question');
    await author.role('textbox', `Question ${index + 1}`).fill(prompt);
    await author.field('Option 1').last().fill(right);
    await author.field('Option 2').last().fill(wrong);
    await author.field('Option 1 is correct').last().click();
    await author.field('Explanation (optional)').last().fill(explanation);
  }
  await author.tap('Post');
  await expect(author.item('Quiz · 2 questions')).toBeVisible();

  await phone.signIn(ada);
  await phone.tap('Start quiz');
  await expect(phone.button('Next')).toBeDisabled();
  await phone.role('radio', 'A stack').click();
  await phone.tap('Next');
  await phone.tap('Back');
  await expect(phone.role('radio', 'A stack')).toBeChecked();
  await phone.tap('Next');
  await phone.role('radio', 'O(n)').click();
  const failure = { status: 500, json: { code: 'server_error', message: 'We had a problem.' } };
  await phone.page.route('**/attempts', (route) => route.fulfill(failure), { times: 1 });
  await phone.tap('Submit');
  await expect(phone.role('alert')).toContainText('Your answers are kept');
  await inspect(phone.page, 'quiz-question');
  await phone.tap('Submit');

  await expect(phone.text(/^1\/2$/)).toBeVisible();
  await expect(phone.item('last in')).toContainText('Your answer: rightA stackThink of a pile');
  await expect(phone.item('binary')).toContainText(
    'Your answer: wrongO(n)The right answerO(log n)Each step halves',
  );
  await inspect(phone.page, 'quiz-result');
  await phone.tap('Done');
  await expect(phone.item('You scored 1/2')).toBeVisible();
  await phone.page.reload();
  await phone.tap('See the answers');
  await expect(phone.text(/^1\/2$/)).toBeVisible();
});

test('a like shows in both feeds and on the post, and a refused one is taken back', async ({
  phone,
  friends: { ada, musa },
}) => {
  const text = `Results are out for ${musa.id}`;
  const { id } = await share(musa, text, 'public');
  await musa.api.addComment({ params: { id }, body: { text: 'Check the portal.' } });
  await untilTrending(ada, id);
  const like = (name: string) => phone.item(text).getByRole('button', { name, exact: true });
  await phone.signIn(ada);
  await phone.role('tab', 'Trending').click();
  await like('Like, 0 likes').click();
  await phone.role('tab', 'Network').click();
  await expect(like('Unlike, 1 like')).toBeVisible();
  await phone.follow(text);
  await expect(phone.heading('Post')).toBeVisible();

  const failure = { status: 500, json: { code: 'server_error', message: 'We had a problem.' } };
  await phone.page.route('**/like', (route) => route.fulfill(failure), { times: 1 });
  await like('Unlike, 1 like').click();
  await expect(phone.text('We had a problem.')).toBeVisible();
  await expect(like('Unlike, 1 like')).toBeVisible();
});

test('comments page, keep their draft, carry links, and can be deleted like a post', async ({
  phone,
  friends: { ada, musa },
}) => {
  const { id } = await share(ada, 'The timetable is at https://example.com/timetable today.');
  for (let number = 1; number <= 32; number++) {
    await (number % 2 ? musa : ada).api.addComment({
      params: { id },
      body: { text: `Reply ${number}.` },
    });
  }
  await phone.page
    .context()
    .route('https://example.com/**', (route) => route.fulfill({ body: '' }));
  await phone.signIn(ada);
  const opened = phone.page.waitForEvent('popup');
  await phone.role('link', 'https://example.com/timetable').click();
  await expect(await opened).toHaveURL('https://example.com/timetable');
  await (await opened).close();
  await expect(phone.page).toHaveURL(/\/app\/$/);

  await phone.tap('32 comments');
  await phone.scrollTo('Reply 32.');
  await phone.field('Add a comment').fill('Not javascript:alert(1), thanks');
  await phone.tap('Send');
  const mine = phone.item('thanks');
  await expect(mine).toBeInViewport();
  await expect(mine.getByRole('link')).toHaveCount(1);
  await phone.field('Add a comment').fill('One more thing');
  await phone.page.goBack();
  await phone.tap('33 comments');
  await expect(phone.field('Add a comment')).toHaveValue('One more thing');
  await inspect(phone.page, 'comments');

  await phone.item('Reply 2.').getByRole('button', { name: 'Delete comment' }).click();
  await phone.tap('Delete');
  await expect(phone.item('Reply 2.')).toBeHidden();
  await expect(phone.item('timetable')).toContainText('32 comments');
  await phone.tap('Delete post');
  await inspect(phone.page, 'delete-post');
  await phone.tap('Delete');
  await phone.tap('Go back');
  await expect(phone.text('Your feed starts with your people')).toBeVisible();
});
