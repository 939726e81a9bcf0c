import { schoolEmailProblem } from '@coursemate/contract';
import { observer } from 'mobx-react-lite';
import { useAccount } from '../../components/app-context';
import { NotReady } from '../../components/not-ready';
import type { ScreenProps } from '../../components/routes';
import { Screen } from '../../components/screen';
import { useLoad } from '../../components/use-load';
import { Avatar } from '../../components/avatar';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Footer, ScrollBody } from '../../ui/frame';
import { School } from '../../ui/glyphs';
import { Progress } from '../../ui/progress';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { cannotVerifyYet } from './chosen-school';
import { CodeForm } from './code-form';
import { SchoolEmailForm } from './school-email-form';
import { VERIFY_LATER } from './school-email-screen';
import { SignOutButton } from './sign-out-button';
import { TOTAL_STEPS } from './steps';

/** The last step of onboarding, and home for a student until they are verified. */
export const PendingScreen = observer(function PendingScreen({
  navigation,
}: ScreenProps<'Pending'>) {
  const { id, displayName, photoUrl } = useAccount().me;
  return (
    <Screen
      kind="root"
      title="Verify your school email"
      heading={<Progress step={TOTAL_STEPS} total={TOTAL_STEPS} />}
      actions={<SignOutButton />}
      offlineNote={VERIFY_LATER}
      footer={
        <Footer>
          <Inline gap="md">
            <Avatar person={{ id, displayName: displayName ?? '', photoUrl }} size="sm" />
            <Stack grow>
              <Text variant="label" numberOfLines={1}>
                {displayName}
              </Text>
              <Text variant="detail" color="attentionText">
                Not verified yet
              </Text>
            </Stack>
            <Button
              kind="soft"
              compact
              label="Edit profile"
              onPress={() => navigation.navigate('EditProfile')}
            />
          </Inline>
        </Footer>
      }
    >
      <ScrollBody>
        <Evidence />
      </ScrollBody>
    </Screen>
  );
});

const Evidence = observer(function Evidence() {
  const { me, verification } = useAccount();
  useLoad(verification.code);
  const school = me.institution;
  const state = verification.code.value;

  if (school?.emailDomains.length === 0) {
    return (
      <EmptyState
        trouble
        glyph={School}
        title="We cannot verify you yet"
        message={cannotVerifyYet(school)}
      />
    );
  }
  if (!school || !state) return <NotReady source={verification.code} shape="posts" />;
  // After a change of school, the last code went to an address that no longer counts.
  if (!state.email || schoolEmailProblem(state.email, school))
    return <SchoolEmailForm key={school.id} school={school} />;
  return <CodeForm email={state.email} state={state} />;
});
