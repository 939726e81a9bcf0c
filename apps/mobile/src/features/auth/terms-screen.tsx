import { PRODUCT_NAME } from '@coursemate/contract';
import { Screen } from '../../components/screen';
import { ScrollBody } from '../../ui/frame';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

const TERMS = {
  'Who can join': `${PRODUCT_NAME} is for students of Nigerian universities, polytechnics and colleges. You must be 16 or older, and at 16 or 17 a parent or guardian must agree. Keep one account, in your own name.`,
  'How we treat each other':
    'No bullying, threats, hate or sexual content. No scams or spam. No leaked exam papers, and no paying anyone to do graded work. Do not share anyone’s private details without asking them.',
  'What other students see':
    'Verified students can see your name, photo, school, faculty, course, level, interests, goals, bio and number of connections. A Network post is for your connections; a Public post is for every verified student; a group’s posts, files and chat are for its members. They never see your email addresses or your age.',
  'What we keep':
    'Your account, profile, posts, files and messages are stored on our server so that the app can show them. Messages are not end-to-end encrypted. We store a scrambled form of your password, never the password itself.',
  'What you post':
    'It stays yours, and you answer for it. By posting you let us store it and show it to the audience that you chose.',
};

export function TermsScreen() {
  return (
    <Screen title="Terms and rules">
      <ScrollBody focusable>
        {Object.entries(TERMS).map(([heading, text]) => (
          <Stack key={heading} gap="xs">
            <Text variant="heading" role="heading">
              {heading}
            </Text>
            <Text color="textMuted">{text}</Text>
          </Stack>
        ))}
      </ScrollBody>
    </Screen>
  );
}
