import { PASSWORD, uniqueEmail } from '@coursemate/server/testing';
import { expect, say, share, test } from './support/fixtures.ts';
import { inspect } from './support/inspect.ts';

const LONG_NAME = 'Olúwadámilọ́lá Adébáyọ̀-Ọ̀ṣúnkọ̀yà Ọmọ́tọ́ṣọ̀ọ́';

/** Waits for a screen's own words, then inspects it. */
const viewer = (phone) => async (name, words) => {
  await expect(phone.text(words).first()).toBeVisible();
  await expect(phone.role('progressbar', /^(Loading|Working)$/)).toHaveCount(0);
  await inspect(phone.page, name);
};

test.describe('axe finds nothing serious, in light or dark', () => {
  test('before sign-in', async ({ phone }) => {
    const see = viewer(phone);
    await phone.open();
    await see('welcome', 'Create an account');
    await phone.enterCredentials({ email: uniqueEmail(), password: PASSWORD });
    await see('welcome-refused', 'do not match');
    await phone.tap('Create an account');
    await see('sign-up', 'Your age');
    await phone.role('radio', '16 or 17').click();
    await phone.tap('Create account');
    await see('sign-up-errors', 'Accept the terms to join');
    await phone.tap('Read the terms and rules');
    await see('terms', 'Who can join');
    await phone.open('forgot-password');
    await see('forgot-password', 'Send link');
    await phone.field('Email').fill(uniqueEmail());
    await phone.tap('Send link');
    await see('forgot-password-sent', 'Check your email');
    await phone.open('reset-password#token=stale');
    await see('reset-password', 'Save password');
    await phone.field('New password').fill(PASSWORD);
    await phone.tap('Save password');
    await see('reset-password-spent', 'This link no longer works');
  });

  test('in onboarding and while pending', async ({ phone, campus }) => {
    const see = viewer(phone);
    await phone.signIn(await campus.signUp());
    await phone.field('Your name').fill(LONG_NAME);
    await see('onboarding-1-name', 'What is your name?');
    await phone.tap('Continue');
    await phone.field('Search schools').fill('lagos');
    await see('onboarding-2-search', 'University of Lagos');
    await phone.pickSchool('unn', 'University of Nigeria');
    await see('onboarding-2-school', 'Choose another school');
    await phone.tap('Continue');
    await phone.pickSuggestion('faculty', 'comput', 'Computing');
    await phone.tap('Choose your course');
    await see('onboarding-3-courses', 'Computer Science');
    await phone.tap('Computer Science');
    await phone.role('radio', '300').click();
    await see('onboarding-3-study', 'What do you study?');
    await phone.tap('Continue');
    await phone.tick('Afrobeats', 'Coding', 'Nollywood');
    await see('onboarding-4-interests', '3 picked');
    await phone.tap('Continue');
    await phone.tick('Raise my CGPA');
    await see('onboarding-5-goals', '1 picked');
    await phone.tap('Continue');
    await phone.role('radio', /^Practice/).click();
    await see('onboarding-6-style', 'How do you learn best?');
    await phone.tap('Continue');
    await see('onboarding-7-email', 'Send code');
    await phone.tap('Send code');
    await phone.enterCode('000000');
    await see('pending', / left/);
    await phone.tap('Change address');
    await see('pending-address', 'Send code');
  });

  test('on a new student’s empty screens, forms and failures', async ({ phone, campus }) => {
    const see = viewer(phone);
    const feed = Promise.withResolvers();
    await phone.page.route(
      '**/feed/network',
      (route) => feed.promise.then(() => route.continue()),
      { times: 1 },
    );
    await phone.signIn(await campus.student());
    await expect(phone.role('progressbar', 'Loading')).toBeVisible();
    await inspect(phone.page, 'feed-loading');
    feed.resolve(undefined);
    await see('feed-empty', 'Your feed starts with your people');
    await phone.tab('Chats').click();
    await see('chats-empty', 'No chats yet');
    await phone.tap('New chat');
    await see('new-chat-empty', 'Connect first');
    await phone.open('me/edit');
    await see('edit-profile', 'Your name');
    await phone.open('students/nobody');
    await see('not-found', 'This did not load');
    await phone.open('settings');
    await see('settings', 'Change password');
    await phone.tap('Change password');
    await see('change-password', 'Current password');
    await phone.tap('Back');
    await phone.tap(/^Sign-in address/);
    await see('sign-in-address', 'Send code');
    await phone.tap('Back');
    await phone.tap('Sign out');
    await see('sign-out', 'Sign out?');
    await phone.tap('Cancel');
    await phone.tap('Back');
    await phone.page.context().setOffline(true);
    await phone.tap('Find students');
    await see('find-students-offline', 'No connection');
  });

  test('on a busy student’s screens', async ({ phone, campus }) => {
    const see = viewer(phone);
    const me = await campus.student({
      displayName: 'Adaeze Okafor',
      bio: 'Course rep, COS 200 level. I trade past questions for suya.',
    });
    const dami = await campus.student({
      displayName: LONG_NAME,
      faculty: 'Engineering',
      courseName: 'Agricultural and Bioresources Engineering',
      level: 'Final',
      interests: [
        'Robotics',
        'Poetry and spoken word',
        'Renewable energy',
        'Chess',
        'Highlife and Fuji',
      ],
      goals: ['Finish my final-year project', 'Win a scholarship'],
      bio: 'Building a solar cassava dryer. Ask me about SIWES.',
    });
    const hauwa = await campus.student({
      displayName: 'Hauwa Ɗanjuma',
      courseName: 'Pharmacy',
      level: '400',
    });
    const emeka = await campus.student({
      displayName: 'Chukwuemeka Ụzọchukwu-Nwankwọ',
      courseName: 'Law',
    });
    const ekaette = await campus.student({
      displayName: 'Ekaette Bassey',
      courseName: 'Nursing Science',
    });
    for (const friend of [dami, hauwa]) await campus.connect(me, friend);
    await emeka.api.requestConnection({ body: { userId: me.id } });
    await me.api.requestConnection({ body: { userId: ekaette.id } });

    await share(me, 'COS 201 test is on Friday, 8 am. Come with your ID card.');
    await share(
      dami,
      'What nobody told me about SIWES: start asking for a place in first semester, because the good ones are gone by March. '.repeat(
        5,
      ),
      'public',
    );
    await share(
      hauwa,
      'Who has the PCH 401 past questions? I will trade my pharmacognosy notes 🙏🏾',
    );
    const chatWith = async ({ id }) => (await me.api.openConversation({ body: { userId: id } })).id;
    const [withDami, withHauwa] = [await chatWith(dami), await chatWith(hauwa)];
    await say(me, withHauwa, 'I left the handout with your course rep.');
    await say(dami, withDami, 'Ẹ káàárọ̀! Is the tutorial still holding?');
    await say(me, withDami, 'Yes o');
    await say(
      me,
      withDami,
      'We moved it to Abuja Building because there is no light in our department. Starts by 4.',
    );
    await say(dami, withDami, 'Perfect 👍🏾');
    await say(dami, withDami, 'Should I bring the projector, or have you people found one?');

    await phone.signIn(me);
    await see('feed', 'Who has the PCH 401');
    await phone.follow('What nobody told me');
    await see('post', 'WAT');
    await phone.follow(LONG_NAME);
    await see('profile', 'solar cassava');
    await phone.open('posts/new');
    await phone
      .field('Your post')
      .fill('Study group for MTH 211 tonight at the library. Who is in?');
    await see('create-post', 'Only your connections');
    await phone.tap('Close');
    await phone.tab('Profile').click();
    await see('my-profile', 'trade past questions');
    await phone.tap('Connections');
    await see('connections', 'Hauwa');
    await phone.role('tab', /^Received/).click();
    await see('requests', 'Chukwuemeka');
    await phone.tap('Find students');
    await phone.role('tab', 'Your school').click();
    await see('find-students', 'At University of Nigeria');
    await phone.open('chats');
    await see('chats', 'Should I bring');
    await phone.tap('New chat');
    await see('new-chat', 'Hauwa');
    await phone.follow(LONG_NAME);
    await see('conversation', 'Yes o');
    await phone.page.context().setOffline(true);
    await phone.send('Please bring it');
    await see('conversation-offline', /^Offline\./);
    await phone.tap('Back');
    await phone.tab('Feed').click();
    await see('feed-offline', 'Who has the PCH 401');
    await dami.api.removeConnection({ params: { userId: me.id } });
    await phone.page.context().setOffline(false);
    await phone.tab('Chats').click();
    await phone.follow('Please bring it');
    await see('conversation-read-only', 'You are no longer connected');
  });
});
